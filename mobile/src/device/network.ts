import NetInfo from '@react-native-community/netinfo';

// The default reachability test calls a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the connection now and at each change. Returns the way to stop. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

// NetInfo misses the online and offline events in browsers that have `navigator.connection`.
export function watchConnection(listener: (online: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report, watching);
  window.addEventListener('offline', report, watching);
  report();
  return () => watching.abort();
}

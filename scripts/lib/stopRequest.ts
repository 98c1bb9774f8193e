/** Resolves on Ctrl-C, a closed terminal or a request to end, and when the npm that started us is killed. */
export function stopRequest(): Promise<void> {
  const parent = process.ppid;
  return new Promise((resolve) => {
    // `on`, not `once`: Ctrl-C arrives twice, from the terminal and again from npm.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
    setInterval(() => {
      if (process.ppid !== parent) resolve();
    }, 250).unref();
  });
}

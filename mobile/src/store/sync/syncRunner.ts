const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** One sync run. `refresh` also fetches what the server owns. Resolves to whether all of it worked. */
type Run = (refresh: boolean) => Promise<boolean>;

/** Runs one sync at a time, and retries a failed one with backoff and jitter. */
export class SyncRunner {
  private running: Promise<unknown> = Promise.resolve();
  private waiting: Promise<boolean> | undefined;
  private wantsRefresh = false;
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(private readonly run: Run) {}

  get isBackingOff(): boolean {
    return this.failures > 0;
  }

  /** Resolves after a run that began after this call. Calls made during a run share the next one. */
  request(refresh: boolean): Promise<boolean> {
    this.wantsRefresh ||= refresh;
    this.waiting ??= this.running.then(() => this.runNext());
    this.running = this.waiting;
    return this.waiting;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async runNext(): Promise<boolean> {
    const refresh = this.wantsRefresh;
    this.waiting = undefined;
    this.wantsRefresh = false;
    clearTimeout(this.retry);
    const worked = !this.stopped && (await this.run(refresh));
    this.failures = worked ? 0 : this.failures + 1;
    if (!worked) this.retryLater();
    return worked;
  }

  private retryLater(): void {
    if (this.stopped) return;
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1));
    this.retry = setTimeout(() => void this.request(true), (longest * (1 + Math.random())) / 2);
  }
}

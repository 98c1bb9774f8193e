import { setTimeout as sleep } from 'node:timers/promises';
import axios, { AxiosError, type AxiosInstance } from 'axios';
import { createApi } from '../../mobile/src/api/client';

const http = axios.getAdapter('http');

/** Loses, delays and repeats requests, and spreads them over several servers as a load balancer would. */
export class FaultyNetwork {
  readonly counts = { requests: 0, requestsLost: 0, repliesLost: 0, delayed: 0, repeated: 0 };
  /** The chance of each fault, for each request. */
  faultRate = 0.08;
  private readonly strays: Promise<unknown>[] = [];

  constructor(
    private readonly urls: readonly string[],
    private readonly random: () => number,
  ) {}

  clientFor(token: string): AxiosInstance {
    const api = createApi('');
    api.defaults.headers.common.Authorization = `Bearer ${token}`;
    api.defaults.adapter = async (request) => {
      const send = (): ReturnType<typeof http> =>
        http({ ...request, baseURL: this.urls[Math.floor(this.random() * this.urls.length)] });
      const lost = new AxiosError('Lost on the way.', AxiosError.ERR_NETWORK, request);
      this.counts.requests++;
      if (this.strikes('repeated'))
        this.strays.push(Promise.allSettled([sleep(this.random() * 1500).then(send)]));
      if (this.strikes('requestsLost')) throw lost;
      const reply = await send();
      if (this.strikes('delayed')) await sleep(this.random() * 200);
      if (this.strikes('repliesLost')) throw lost;
      return reply;
    };
    return api;
  }

  /** Stops the faults, and waits for the late copies of old requests to arrive. */
  async calm(): Promise<void> {
    this.faultRate = 0;
    await Promise.all(this.strays);
  }

  private strikes(fault: keyof FaultyNetwork['counts']): boolean {
    const strikes = this.random() < this.faultRate;
    if (strikes) this.counts[fault]++;
    return strikes;
  }
}

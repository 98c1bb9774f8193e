import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from '../lib/ports';

export const DRILL_PASSWORD = 'fault drill password';

export interface ApiProcess {
  url: string;
  kill(): Promise<void>;
  restart(): Promise<void>;
}

export async function startApiProcess(mongoUri: string): Promise<ApiProcess> {
  const port = String(await freePort());
  const start = (): Promise<ChildProcess> =>
    new Promise((resolve, reject) => {
      const child = fork(new URL('apiChild.ts', import.meta.url), [mongoUri, port, DRILL_PASSWORD], {
        execArgv: ['--import', 'tsx'],
      });
      child.once('message', () => resolve(child));
      child.once('exit', () => reject(new Error('An API process stopped before it was ready.')));
    });
  let child = await start();
  return {
    url: `http://127.0.0.1:${port}`,
    async kill() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
    async restart() {
      child = await start();
    },
  };
}

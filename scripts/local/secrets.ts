import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { newPasswordSchema } from '@home-safety/domain';
import { readJson, writeJson } from '../lib/jsonFile';
import { Problem } from '../lib/problem';

export interface Secrets {
  secret: string;
  demoPassword: string;
}

export function newSecrets(): Secrets {
  return {
    secret: randomBytes(32).toString('hex'),
    demoPassword: randomBytes(6).toString('hex'),
    ...chosenPassword(),
  };
}

/** Kept with the data, since sessions and provider tokens are only good with the same secret. */
export async function lastingSecrets(dataDir: string): Promise<Secrets> {
  const file = path.join(dataDir, 'secrets.json');
  const secrets = { ...((await readJson<Secrets>(file)) ?? newSecrets()), ...chosenPassword() };
  await writeJson(file, secrets);
  return secrets;
}

function chosenPassword(): Partial<Secrets> {
  const demoPassword = process.env.DEMO_PASSWORD;
  if (!demoPassword) return {};
  const fault = newPasswordSchema.safeParse(demoPassword).error?.issues[0];
  if (fault) throw new Problem(`DEMO_PASSWORD: ${fault.message}`);
  return { demoPassword };
}

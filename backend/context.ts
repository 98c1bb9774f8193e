import { createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';
import { type Logger, pino } from 'pino';
import type { Settings } from './settings';

/** What routes, services and jobs know about the server that they run in. */
export interface Context {
  settings: Settings;
  /** Has no trailing slash. */
  publicUrl: string;
  /** One 256-bit key for each purpose, derived from the secret. */
  keys: Record<'sessions' | 'photoLinks' | 'rateLimits' | 'providerTokens', KeyObject>;
  log: Logger;
}

export function createContext(settings: Settings, listeningUrl: string): Context {
  const keyFor = (purpose: string): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', settings.secret, '', purpose, 32)));
  return {
    settings,
    publicUrl: settings.publicUrl ?? listeningUrl,
    keys: {
      sessions: keyFor('sessions'),
      photoLinks: keyFor('photo links'),
      rateLimits: keyFor('rate limits'),
      providerTokens: keyFor('provider tokens'),
    },
    log: pino({ level: settings.logLevel, serializers: { err: describeError } }, settings.logStream),
  };
}

/** An error's message and properties can quote the data that caused it, so only its kind and place are kept. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: frames.join('\n') };
}

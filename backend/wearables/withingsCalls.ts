import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { bearer, parseReply, postForm } from './http';
import { clientFields, consentUrlOf, readTokens } from './oauth';
import { ProviderError, type Tokens, type WearableProvider } from './provider';
import type { BrandSettings } from './settings';

const AUTHENTICATION_FAILED = [100, 101, 102, 200, 401];
const NOT_AUTHORIZED = [214, 277, 2553, 2555];
const INVALID_PARAMETERS = 503;
const TOO_MANY_REQUESTS = 601;

const envelopeSchema = z.object({
  status: z.number(),
  body: z.unknown().optional(),
  error: z.string().nullish(),
});
const waitSchema = z.object({ wait_seconds: z.number() }).catch({ wait_seconds: 60 });

/** Withings answers HTTP 200 to failures too. Only `status` 0 in the body is success. */
export async function callWithings(
  url: string,
  fields: Record<string, string>,
  tokens?: Tokens,
): Promise<unknown> {
  const reply = await postForm(url, fields, tokens && bearer(tokens));
  if (reply.status !== 200) throw new ProviderError('failed', `HTTP ${reply.status}`);
  const { status, body, error } = parseReply(envelopeSchema, reply.data);
  if (status === 0) return body;
  const message = `Withings status ${status}`;
  const refreshing = fields.grant_type === 'refresh_token';
  if (AUTHENTICATION_FAILED.includes(status))
    throw new ProviderError(refreshing ? 'grantEnded' : 'unauthorized', message);
  if (refreshing && status === INVALID_PARAMETERS && error?.includes('refresh_token'))
    throw new ProviderError('grantEnded', message);
  if (tokens && NOT_AUTHORIZED.includes(status)) throw new ProviderError('notGranted', message);
  if (status === TOO_MANY_REQUESTS)
    throw new ProviderError('throttled', message, waitSchema.parse(body).wait_seconds * 1000);
  throw new ProviderError('failed', message);
}

export function withingsSignature(secret: string, parts: readonly string[]): string {
  return createHmac('sha256', secret).update(parts.join(',')).digest('hex');
}

export function withingsOAuth(
  settings: BrandSettings,
  takeTurn: () => Promise<void>,
): Pick<WearableProvider, 'consentUrl' | 'exchange' | 'refresh' | 'revoke'> {
  async function requestTokens(grant: Record<string, string>, held?: Tokens): Promise<Tokens> {
    const fields = { action: 'requesttoken', ...grant, ...clientFields(settings) };
    return readTokens(await callWithings(settings.tokenUrl, fields), held);
  }

  function signed(action: string, proof: string): Record<string, string> {
    const signature = withingsSignature(settings.clientSecret, [action, settings.clientId, proof]);
    return { action, client_id: settings.clientId, signature };
  }

  return {
    consentUrl: (request) => consentUrlOf(settings, request),
    exchange: ({ code, redirectUri }) =>
      requestTokens({ grant_type: 'authorization_code', code, redirect_uri: redirectUri }),
    async refresh(held) {
      await takeTurn();
      return requestTokens({ grant_type: 'refresh_token', refresh_token: held.refreshToken }, held);
    },
    async revoke({ accountId }) {
      const timestamp = String(Math.floor(Date.now() / 1000));
      const body = await callWithings(`${settings.apiUrl}/v2/signature`, {
        ...signed('getnonce', timestamp),
        timestamp,
      });
      const { nonce } = parseReply(z.object({ nonce: z.string() }), body);
      await callWithings(settings.revokeUrl, { ...signed('revoke', nonce), nonce, userid: accountId });
    },
  };
}

import { z } from 'zod';
import { httpFailure, parseReply, postForm, withQuery } from './http';
import { ProviderError, type Tokens, type WearableProvider } from './provider';
import type { BrandSettings } from './settings';

const tokenReplySchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number().positive(),
  refresh_token: z.string().nullish(),
  scope: z.string().nullish(),
  userid: z.union([z.string(), z.number()]).nullish(),
});

const deadGrantSchema = z.object({ error: z.literal('invalid_grant') });

/** Whatever the reply leaves out or empty is kept from `held`. */
export function readTokens(body: unknown, held?: Tokens): Tokens {
  const reply = parseReply(tokenReplySchema, body);
  const refreshToken = reply.refresh_token || held?.refreshToken;
  if (!refreshToken) throw new ProviderError('failed', 'No refresh token was issued');
  return {
    accessToken: reply.access_token,
    refreshToken,
    lifeMs: reply.expires_in * 1000,
    scope: reply.scope || held?.scope || '',
    accountId: String(reply.userid || held?.accountId || ''),
  };
}

export function clientFields(settings: BrandSettings): Record<string, string> {
  return { client_id: settings.clientId, client_secret: settings.clientSecret };
}

export function consentUrlOf(
  settings: BrandSettings,
  request: { state: string; redirectUri: string },
  extra: Record<string, string> = {},
): string {
  return withQuery(settings.authorizeUrl, {
    response_type: 'code',
    client_id: settings.clientId,
    redirect_uri: request.redirectUri,
    scope: settings.scope,
    state: request.state,
    ...extra,
  });
}

/** The authorization code flow with PKCE, as Google and Oura have it. */
export function standardOAuth(
  settings: BrandSettings,
  consentExtras: Record<string, string> = {},
): Pick<WearableProvider, 'consentUrl' | 'exchange' | 'refresh'> {
  async function requestTokens(grant: Record<string, string>, held?: Tokens): Promise<Tokens> {
    const reply = await postForm(settings.tokenUrl, { ...grant, ...clientFields(settings) });
    if (reply.status === 200) return readTokens(reply.data, held);
    if (reply.status === 429) throw httpFailure(reply);
    // Any other refusal, such as a wrong client secret, is ours to mend and must not end the member's link.
    const fault = deadGrantSchema.safeParse(reply.data).success ? 'grantEnded' : 'failed';
    throw new ProviderError(fault, `HTTP ${reply.status} for a token`);
  }

  return {
    consentUrl: (request) =>
      consentUrlOf(settings, request, {
        ...consentExtras,
        code_challenge: request.codeChallenge,
        code_challenge_method: 'S256',
      }),
    exchange: ({ code, redirectUri, codeVerifier }) =>
      requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
        code_verifier: codeVerifier,
      }),
    refresh: (held) => requestTokens({ grant_type: 'refresh_token', refresh_token: held.refreshToken }, held),
  };
}

import { createHash, randomUUID } from 'node:crypto';
import express, { type Request, type Router } from 'express';

export const CLIENT = { id: 'stand-in-client', secret: 'stand-in-secret' };

export type Fields = Record<string, string | undefined>;

interface Rules {
  name: string;
  /** What the brand demands of a consent request, beyond the standard parameters. */
  accepts(query: Fields): boolean;
  codeSeconds: number;
  accessSeconds: number;
  /** When a refresh token stops working, once it has been used. */
  rotation: 'never' | 'atOnce' | 'whenNewAccessIsUsed';
}

interface Grant {
  id: number;
  scope: string;
  refreshTokens: Set<string>;
}

type TokenOutcome =
  | { error: 'invalid_client' | 'invalid_grant' }
  | { grant: Grant; tokens: { access_token: string; expires_in: number; refresh_token?: string } };

/** One brand's consent page, codes and tokens. */
export class Authority {
  /** Tests set this to have the member agree to less than was asked. */
  grantedScope: string | undefined;
  readonly grants = new Set<Grant>();
  private readonly asked = new Map<string, Fields>();
  private readonly codes = new Map<string, { request: Fields; expiresAt: number }>();
  private readonly access = new Map<string, { grant: Grant; expiresAt: number; replaces?: string }>();
  private grantCount = 0;

  constructor(private readonly rules: Rules) {}

  consentPages(): Router {
    return express
      .Router()
      .get('/authorize', (req, res) => {
        const query = req.query as Fields;
        const complete = query.response_type === 'code' && query.redirect_uri && query.state && query.scope;
        if (!complete || query.client_id !== CLIENT.id || !this.rules.accepts(query))
          return void res.status(400).type('text').send('invalid_request');
        const id = randomUUID();
        this.asked.set(id, query);
        res.send(consentPage(this.rules.name, id));
      })
      .post('/authorize', (req, res) => {
        const { id = '', answer } = req.body as Fields;
        const request = this.asked.get(id);
        if (!request) return void res.status(400).type('text').send('invalid_request');
        const back = new URL(request.redirect_uri ?? '');
        back.searchParams.set('state', request.state ?? '');
        if (answer === 'allow') {
          const code = randomUUID();
          this.codes.set(code, { request, expiresAt: Date.now() + this.rules.codeSeconds * 1000 });
          back.searchParams.set('code', code);
        } else back.searchParams.set('error', 'access_denied');
        res.redirect(303, back.href);
      });
  }

  token(fields: Fields): TokenOutcome {
    if (fields.client_id !== CLIENT.id || fields.client_secret !== CLIENT.secret)
      return { error: 'invalid_client' };
    return fields.grant_type === 'authorization_code'
      ? this.exchange(fields)
      : this.refresh(fields.refresh_token ?? '');
  }

  /** The grant behind a request's bearer token, if it is alive. */
  grantOf(req: Request): Grant | undefined {
    const held = this.access.get(req.get('authorization')?.replace('Bearer ', '') ?? '');
    if (!held || held.expiresAt < Date.now() || !this.grants.has(held.grant)) return undefined;
    if (held.replaces) held.grant.refreshTokens.delete(held.replaces);
    return held.grant;
  }

  revoke(matches: (grant: Grant) => boolean): boolean {
    return [...this.grants].some((grant) => matches(grant) && this.grants.delete(grant));
  }

  expireAccessTokens(): void {
    this.access.clear();
  }

  private exchange({ code = '', redirect_uri, code_verifier = '' }: Fields): TokenOutcome {
    const held = this.codes.get(code);
    this.codes.delete(code);
    if (!held || held.expiresAt < Date.now() || held.request.redirect_uri !== redirect_uri)
      return { error: 'invalid_grant' };
    const { code_challenge, scope = '' } = held.request;
    if (code_challenge && code_challenge !== createHash('sha256').update(code_verifier).digest('base64url'))
      return { error: 'invalid_grant' };
    const grant = {
      id: ++this.grantCount,
      scope: this.grantedScope ?? scope,
      refreshTokens: new Set<string>(),
    };
    this.grants.add(grant);
    return this.issue(grant, true);
  }

  private refresh(token: string): TokenOutcome {
    const grant = [...this.grants].find((each) => each.refreshTokens.has(token));
    if (!grant) return { error: 'invalid_grant' };
    if (this.rules.rotation === 'never') return this.issue(grant, false);
    if (this.rules.rotation === 'atOnce') grant.refreshTokens.delete(token);
    return this.issue(grant, true, token);
  }

  private issue(grant: Grant, withRefreshToken: boolean, replaces?: string): TokenOutcome {
    const tokens = {
      access_token: `sample-access-${randomUUID()}`,
      expires_in: this.rules.accessSeconds,
      refresh_token: withRefreshToken ? `sample-refresh-${randomUUID()}` : undefined,
    };
    if (tokens.refresh_token) grant.refreshTokens.add(tokens.refresh_token);
    this.access.set(tokens.access_token, {
      grant,
      replaces,
      expiresAt: Date.now() + tokens.expires_in * 1000,
    });
    return { grant, tokens };
  }
}

function consentPage(brand: string, id: string): string {
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
<title>Stand-in for ${brand}</title>
<style>body, button { font: 22px system-ui; margin: 16px } button { padding: 16px 28px; margin-left: 0 }</style>
<h1>Stand-in for ${brand}</h1>
<p>This is not ${brand}. Allowing gives the app invented sample readings.</p>
<form method="post" action="authorize"><input type="hidden" name="id" value="${id}">
<button name="answer" value="allow">Allow</button><button name="answer" value="deny">Deny</button></form></html>`;
}

/* eslint-disable @typescript-eslint/no-explicit-any -- tests look into replies of every shape */
export interface Answer {
  status: number;
  body: any;
  headers: Headers;
}

export type Client = ReturnType<typeof clientFor>;

/** Never throws on a refusal. A `FormData` or a `Blob` is sent as it is, anything else as JSON. */
export function clientFor(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown): Promise<Answer> {
    const asJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(new URL(path, url), {
      method: method.toUpperCase(),
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(asJson && { 'content-type': 'application/json' }),
      },
      body: asJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const reply: unknown = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: reply, headers: response.headers };
  }
  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

import { PLAN_CODE_LENGTH, recordKinds } from '@home-safety/domain';
import { helpRequest, invite, newId, post } from '../circle/support';
import { uploadPhoto } from '../support/photos';
import { checkRecord } from '../support/records';
import { PASSWORD } from '../support/server';
import type { World } from './world';

// Columns: owner, recipient, not addressed, removed, another circle's member, signed out.
const ANYONE = [200, 200, 200, 200, 200, 200];
const SIGNED_IN = [200, 200, 200, 200, 200, 401];
const CIRCLE = [200, 200, 200, 403, 403, 401];
const AUDIENCE = [200, 200, 404, 403, 403, 401];
const OWNER = [200, 403, 403, 403, 403, 401];
const HELPERS = [403, 200, 200, 403, 403, 401];
// These routes cannot name an owner, so a member of another circle reaches only their own data.
const OWN_DATA = [200, 403, 403, 401, 200, 401];

/** For a request that passes the gate and is then turned down for its made-up code or token. */
const passingAs = (status: number, statuses: number[]) =>
  statuses.map((each) => (each === 200 ? status : each));

type Call = (caller, world: World) => Promise<{ status: number; body: unknown }>;
export type Row = [route: string, statuses: number[], call?: Call];

const act =
  (action: object): Call =>
  (caller, { at, request }) =>
    caller.post(at(`/help-requests/${request.id}/actions`), action);
const link =
  (photo: keyof World['photos']): Call =>
  (caller, world) =>
    caller.get(world.linkTo(world.photos[photo]));
const sending =
  (path: string, body?: object): Call =>
  (caller) =>
    caller.post(path, body);
const ACTIONS = 'POST /help-requests/:id/actions';
const wording = { title: 'New', details: '', neededBy: null };

/** A row without a call is asked for by its path alone. */
export const ACCESS_TABLE: Row[] = [
  ['GET /circles', [200, 200, 200, 401, 200, 401]],
  ['GET /circle', CIRCLE, (caller, { at }) => caller.get(at('/circle'))],
  [
    'POST /circle/invite',
    OWNER,
    (caller, { at }) => caller.post(at('/circle/invite'), { id: newId(), name: 'A', role: 'friend' }),
  ],
  [
    'POST /circle/invite/preview',
    ANYONE,
    (caller, { unused }) => caller.post('/circle/invite/preview', { code: unused.code }),
  ],
  [
    'POST /circle/join',
    [409, 409, 409, 200, 200, 401],
    async (caller, { callers }) => caller.post('/circle/join', { code: (await invite(callers.owner)).code }),
  ],
  ['POST /circle/leave', HELPERS, (caller, { at }) => caller.post(at('/circle/leave'))],
  [
    'PATCH /circle/members/:id',
    OWNER,
    (caller, { at, callers }) =>
      caller.patch(at(`/circle/members/${callers.recipient.seat}`), { shareLocation: true }),
  ],
  [
    'DELETE /circle/members/:id',
    OWNER,
    (caller, { at, callers }) => caller.delete(at(`/circle/members/${callers.recipient.seat}`)),
  ],

  ['GET /posts', CIRCLE, (caller, { at }) => caller.get(at('/posts'))],
  ['POST /posts', OWNER, (caller, { at, callers }) => caller.post(at('/posts'), post([callers.recipient]))],
  ['GET /posts/:id', AUDIENCE, (caller, { at, shared }) => caller.get(at(`/posts/${shared.id}`))],
  ['DELETE /posts/:id', OWNER, (caller, { at, shared }) => caller.delete(at(`/posts/${shared.id}`))],
  [
    'POST /posts/:id/replies',
    AUDIENCE,
    (caller, { at, shared }) => caller.post(at(`/posts/${shared.id}/replies`), { id: newId(), body: 'Hi' }),
  ],

  ['GET /help-requests', CIRCLE, (caller, { at }) => caller.get(at('/help-requests'))],
  ['POST /help-requests', OWNER, (caller, { at }) => caller.post(at('/help-requests'), helpRequest())],
  [ACTIONS, [403, 409, 200, 403, 403, 401], act({ type: 'claim' })],
  [ACTIONS, passingAs(409, HELPERS), act({ type: 'plan', day: null })],
  [ACTIONS, passingAs(409, HELPERS), act({ type: 'finish', finished: true })],
  [ACTIONS, HELPERS, act({ type: 'release' })],
  [ACTIONS, OWNER, act({ type: 'edit', wording, keepPhoto: false })],
  [ACTIONS, OWNER, act({ type: 'done' })],
  [ACTIONS, OWNER, act({ type: 'withdraw' })],
  [ACTIONS, OWNER, act({ type: 'reopen', keepHelper: false })],
  [ACTIONS, passingAs(409, OWNER), act({ type: 'thank' })],
  [ACTIONS, CIRCLE, act({ type: 'note', id: newId(), body: 'Hi' })],
  [ACTIONS, CIRCLE, act({ type: 'removeNote', id: newId() })],

  ['POST /media', OWN_DATA, (caller) => uploadPhoto(caller, newId())],
  ['DELETE /media/:key', OWN_DATA, (caller, { photos }) => caller.delete(`/media/${photos.private}`)],
  ['GET /media/:key/link', OWNER, link('private')],
  ['GET /media/:key/link', [200, 200, 403, 403, 403, 401], link('inPost')],
  ['GET /media/:key/link', CIRCLE, link('onBoard')],
  // Whoever cannot get a link of their own tries the one that the removed helper was given.
  [
    'GET /media/:key',
    [200, 200, 403, 403, 403, 403],
    async (caller, world) =>
      caller.get((await caller.get(world.linkTo(world.photos.inPost))).body.url ?? world.heldLink),
  ],

  ['GET /changes', OWN_DATA],
  ...recordKinds.flatMap(({ name }): Row[] => [
    [`GET /${name}`, OWN_DATA],
    [`POST /${name}`, OWN_DATA, sending(`/${name}`, { records: [checkRecord(1, { startedAt: 2 }, 2000)] })],
  ]),

  [
    'POST /auth/login',
    ANYONE,
    (caller, { callers }) =>
      caller.post('/auth/login', { email: callers.otherCircle.email, password: PASSWORD }),
  ],
  [
    'POST /auth/sign-up',
    ANYONE,
    (caller) =>
      caller.post('/auth/sign-up', { displayName: 'A', email: `${newId()}@example.com`, password: PASSWORD }),
  ],
  [
    'POST /auth/reset',
    passingAs(410, ANYONE),
    sending('/auth/reset', { token: 'made-up', newPassword: PASSWORD }),
  ],
  ['GET /auth/session', SIGNED_IN],
  ['POST /auth/logout', SIGNED_IN],
  ['GET /account', SIGNED_IN],
  [
    'POST /account/plan',
    passingAs(404, SIGNED_IN),
    sending('/account/plan', { code: 'A'.repeat(PLAN_CODE_LENGTH) }),
  ],
  ['POST /account/local-plan-code', passingAs(404, SIGNED_IN)],
  [
    'POST /account/password',
    SIGNED_IN,
    sending('/account/password', { currentPassword: PASSWORD, newPassword: `${PASSWORD}!` }),
  ],
  ['POST /account/deletion', SIGNED_IN],

  ['GET /devices', OWN_DATA],
  [
    'POST /devices/:provider/authorization',
    passingAs(409, OWN_DATA),
    sending('/devices/oura/authorization', { returnUrl: 'homesafety://devices' }),
  ],
  [
    'POST /devices/:provider/connection',
    passingAs(409, OWN_DATA),
    sending('/devices/oura/connection', { code: 'made-up', state: 'made-up' }),
  ],
  ['DELETE /devices/:provider', OWN_DATA, (caller) => caller.delete('/devices/oura')],
  ['GET /devices/:provider/callback', ANYONE, (caller) => caller.get('/devices/oura/callback')],

  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
];

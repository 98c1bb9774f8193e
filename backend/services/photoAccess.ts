import { MINUTE_MS, type PhotoLink } from '@home-safety/domain';
import jwt from 'jsonwebtoken';
import type { Context } from '../context';
import { type AccessRule, requireOwnPlan } from './access';
import { circleSharesPhoto } from './circleHooks';
import { Refusal } from './refusal';
import { type Viewer, viewerOfSession } from './sessions';

const PHOTO_LINK_MINUTES = 10;

interface Pass {
  sub: string;
  sid: string;
  owner: string;
  key: string;
  exp: number;
}

/** Returns the owner's id, or throws. */
async function requirePhotoAccess(
  viewer: Viewer,
  ownerId: string,
  photoKey: string,
  now: number,
): Promise<string> {
  if (viewer.id === ownerId) await requireOwnPlan(viewer, now);
  else if (!(await circleSharesPhoto({ viewerId: viewer.id, ownerId, photoKey, now })))
    throw new Refusal(403, 'photo_not_shared', "That photo isn't shared with you.");
  return ownerId;
}

export const photoAudience: AccessRule<
  Viewer,
  string,
  { params: { key: string }; query: { owner?: string } }
> = {
  name: "The photo's owner, or someone it is shared with now",
  signedIn: true,
  grant: ({ viewer, input, now }) =>
    requirePhotoAccess(viewer, input.query.owner ?? viewer.id, input.params.key, now),
};

/** A link is only a way to say who is asking: their session and their access are checked on every read. */
export const photoLinkHolder: AccessRule<
  undefined,
  string,
  { params: { key: string }; query: { pass: string } }
> = {
  name: 'The viewer that the link names, while they are signed in and may still see the photo',
  signedIn: false,
  async grant({ input, now, context }) {
    const pass = readPass(input.query.pass, context, now);
    if (pass?.key !== input.params.key)
      throw new Refusal(403, 'link_expired', 'This photo link is too old. Please open the photo again.');
    return requirePhotoAccess(await viewerOfSession(pass.sub, pass.sid, now), pass.owner, pass.key, now);
  },
};

export function photoLinkFor(
  viewer: Viewer,
  owner: string,
  key: string,
  context: Context,
  now: number,
): PhotoLink {
  const exp = Math.floor((now + PHOTO_LINK_MINUTES * MINUTE_MS) / 1000);
  const pass: Pass = { sub: viewer.id, sid: viewer.sessionId, owner, key, exp };
  const signed = jwt.sign(pass, context.keys.photoLinks, { noTimestamp: true });
  return { url: `/media/${key}?pass=${signed}`, expiresAt: exp * 1000 };
}

function readPass(signed: string, { keys }: Context, now: number): Pass | undefined {
  try {
    return jwt.verify(signed, keys.photoLinks, { algorithms: ['HS256'], clockTimestamp: now / 1000 }) as Pass;
  } catch {
    return undefined;
  }
}

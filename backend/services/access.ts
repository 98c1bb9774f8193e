import type { Context } from '../context';
import { isCoveredByCircle } from './circleHooks';
import { Refusal } from './refusal';
import { type Viewer, viewerOfToken } from './sessions';

/** Who may call a route. `grant` throws a refusal, or returns what it looked up for the handler to use. */
export interface AccessRule<Caller extends Viewer | undefined, Grant = void, Input = unknown> {
  /** Shown in the API document. */
  name: string;
  signedIn: Caller extends Viewer ? true : false;
  grant(ask: { viewer: Caller; input: Input; now: number; context: Context }): Grant | Promise<Grant>;
}

/**
 * The one place that decides who may see what; no handler runs without it.
 * The session is checked before the input is read, so that strangers cannot make the server parse large bodies.
 */
export async function authorize<Caller extends Viewer | undefined, Grant, Input>(
  rule: AccessRule<Caller, Grant, Input>,
  request: { token: string; readInput(viewer: Caller): Promise<Input>; now: number; context: Context },
): Promise<{ viewer: Caller; input: Input; grant: Grant }> {
  const { token, now, context } = request;
  const viewer = (rule.signedIn ? await viewerOfToken(token, context, now) : undefined) as Caller;
  const input = await request.readInput(viewer);
  return { viewer, input, grant: await rule.grant({ viewer, input, now, context }) };
}

/** Throws the 401 that sends the app back to Sign-in, unless a plan of their own or a member's covers them. */
async function requireAnyPlan(viewer: Viewer, now: number): Promise<void> {
  if (viewer.ownPlanActive || (await isCoveredByCircle(viewer.id, now))) return;
  throw new Refusal(401, 'plan_inactive', "Your plan isn't active. Please visit the website to set it up.");
}

export async function requireOwnPlan(viewer: Viewer, now: number): Promise<void> {
  if (viewer.ownPlanActive) return;
  await requireAnyPlan(viewer, now);
  throw new Refusal(403, 'own_plan_needed', 'This needs a plan of your own. Please visit the website.');
}

export const anyone: AccessRule<undefined> = { name: 'Anyone', signedIn: false, grant: () => undefined };

export const anyAccount: AccessRule<Viewer> = {
  name: 'Anyone signed in, with or without a plan',
  signedIn: true,
  grant: () => undefined,
};

export const anyPlan: AccessRule<Viewer> = {
  name: "A member, or a helper whom a member's plan covers",
  signedIn: true,
  grant: ({ viewer, now }) => requireAnyPlan(viewer, now),
};

export const ownPlan: AccessRule<Viewer> = {
  name: 'A member with a plan of their own, for their own data',
  signedIn: true,
  grant: ({ viewer, now }) => requireOwnPlan(viewer, now),
};

import {
  passwordResetSchema,
  signInReplySchema,
  signInSchema,
  signUpSchema,
  standingSchema,
} from '@home-safety/domain';
import type { RateLimit } from '../middleware/rateLimits';
import { anyAccount, anyone } from '../services/access';
import { signIn, signUp, standingOf } from '../services/accounts';
import { resetPassword } from '../services/passwordChanges';
import { endSession } from '../services/sessions';
import { defineRoute } from './route';

const GUESSES_FROM_ADDRESS: RateLimit = {
  name: 'wrong passwords from an address',
  max: 200,
  minutes: 15,
  per: 'address',
  failuresOnly: true,
};

// The tight limit includes the address, so that one stranger cannot lock a member out.
const PASSWORD_GUESSES: RateLimit[] = [
  GUESSES_FROM_ADDRESS,
  { name: 'wrong passwords', max: 15, minutes: 15, per: 'email and address', failuresOnly: true },
  { name: 'wrong passwords from anywhere', max: 200, minutes: 60, per: 'email', failuresOnly: true },
];

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in. The token also works without a plan, for the website.',
    access: anyone,
    body: signInSchema,
    reply: signInReplySchema,
    limits: [{ name: 'sign-ins', max: 600, minutes: 15, per: 'address' }, ...PASSWORD_GUESSES],
    handle: ({ body, context, now }) => signIn(body, context, now),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Make an account and sign in',
    access: anyone,
    body: signUpSchema,
    reply: signInReplySchema,
    limits: [{ name: 'sign-ups', max: 60, minutes: 60, per: 'address' }, ...PASSWORD_GUESSES],
    handle: ({ body, context, now }) => signUp(body, context, now),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset',
    summary: "Choose a new password with the operator's one-time link, and sign in",
    access: anyone,
    body: passwordResetSchema,
    reply: signInReplySchema,
    limits: [GUESSES_FROM_ADDRESS],
    handle: ({ body, context, now }) => resetPassword(body, context, now),
  }),
  defineRoute({
    method: 'get',
    path: '/auth/session',
    summary: 'Who is signed in, and whether a plan covers them',
    access: anyAccount,
    reply: standingSchema,
    handle: ({ viewer, now }) => standingOf(viewer, now),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    access: anyAccount,
    handle: ({ viewer, now }) => endSession(viewer, now),
  }),
];

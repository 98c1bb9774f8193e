import type { SignInForm, SignInReply } from '@home-safety/domain';
import { postDeletion, postSignIn, postSignOut } from '../../api/account';
import { type Problem, problemOf } from '../../api/problem';
import { reportError } from '../../device/crashReports';
import { keepToken, readToken } from '../../device/token';
import { changeSession } from '../appStore';
import { sendNow } from '../sync';
import type { AppThunk } from '../types';
import { planStatusOf, selectUser } from './selectors';
import { sessionEnded } from './sessionSlice';

export type SignInFailure = Problem | { kind: 'noPlan' };

/** `confirmSwitch` is asked before another person's sign-in replaces the account on this phone. */
export function signIn(
  form: SignInForm,
  confirmSwitch: () => Promise<boolean>,
): AppThunk<Promise<SignInFailure | undefined>> {
  return async (dispatch, getState) => {
    const held = selectUser(getState());
    try {
      const { token, ...standing }: SignInReply = await postSignIn(form);
      const hasPlan = planStatusOf(standing).isActive();
      if (!hasPlan || (held && held.id !== standing.user.id && !(await confirmSwitch()))) {
        revoke(token);
        return hasPlan ? undefined : { kind: 'noPlan' };
      }
      await keepToken(standing.user.id, token);
      await changeSession({ standing, ended: null });
      return undefined;
    } catch (error) {
      const problem = problemOf(error);
      if (problem.code === 'deleted' && held?.email === form.email) {
        dispatch(sessionEnded({ reason: 'deleted', requestedAt: problem.requestedAt }));
      }
      return problem;
    }
  };
}

// Signing out never waits for the network. A session that could not be revoked lapses by itself.
function revoke(token: string | null): void {
  if (token) postSignOut(token).catch(reportError);
}

export function signOut(): AppThunk<Promise<void>> {
  return async (_, __, { accountId }) => {
    const token = await readToken(accountId);
    await changeSession({ standing: null, ended: null });
    revoke(token);
  };
}

/** Resolves to the problem, if the request was not accepted. */
export function requestDeletion(): AppThunk<Promise<Problem | undefined>> {
  return async (dispatch, _, { api }) => {
    // The operator can still cancel a deletion, and the member should then find everything there.
    await dispatch(sendNow());
    try {
      const { requestedAt } = await postDeletion(api);
      dispatch(sessionEnded({ reason: 'deleted', requestedAt }));
      return undefined;
    } catch (error) {
      return problemOf(error);
    }
  };
}

import { problemFrom } from '../api/problems';
import { endSignIn, signInWithToken } from '../api/signIn';
import { forgetThisDevice } from '../glance/registration';
import type { AppThunk } from '../store/createStore';
import { act, type Outcome } from '../store/server/serverApi';
import { signOutChosen, tokenAwaited } from './state';

export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await dispatch(forgetThisDevice());
    dispatch(signOutChosen());
    await endSignIn(backend);
  };

/**
 * Makes a request and signs in with the token in its reply, if there is one. The request
 * may cut off this phone's present sign-in, so until it ends a refusal signs nobody out.
 */
export const signInThrough =
  <Reply extends { customToken?: string }>(
    request: AppThunk<Promise<Outcome<Reply>>>,
  ): AppThunk<Promise<Outcome<Reply>>> =>
  async (dispatch, _getState, { backend }) => {
    dispatch(tokenAwaited(true));
    try {
      const outcome = await dispatch(request);
      if (outcome.reply?.customToken) {
        await signInWithToken(backend, outcome.reply.customToken);
      }
      return outcome;
    } catch (error) {
      return { problem: problemFrom(error) };
    } finally {
      dispatch(tokenAwaited(false));
    }
  };

/** Signing out wipes the phone's copy, so it takes the server's word and not a listener's. */
export const leaveIfShutOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    const { problem } = await dispatch(act('checkSignIn', {}));
    if (problem?.reason === 'signedOut') {
      await endSignIn(backend);
    }
  };

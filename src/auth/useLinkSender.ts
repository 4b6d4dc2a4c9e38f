import {
  serverNow,
  useAction,
  useAppDispatch,
  useAppSelector,
  type AppThunk,
} from '../store';
import { confirmationAwaited, linkSent } from './state';

const awaitLink =
  (email: string): AppThunk =>
  (dispatch, getState) => {
    const link = { email, sentAt: serverNow(getState()) };
    dispatch(
      getState().session.userId ? confirmationAwaited(link) : linkSent(link),
    );
  };

/** The address that this phone last had a link sent to. */
export const useAwaitedEmail = () =>
  useAppSelector(({ session, account, signIn }) =>
    session.userId
      ? (account.emailToConfirm ?? undefined)
      : signIn.awaitedLink?.email,
  );

export function useLinkSender() {
  const dispatch = useAppDispatch();
  const { run, ...task } = useAction('sendSignInLink');

  /** Resolves to whether the mail went. */
  async function send(email: string) {
    const { problem } = await run({ email });
    if (!problem) {
      dispatch(awaitLink(email));
    }
    return !problem;
  }

  return { ...task, send };
}

import { serverNow, useAction, useAppDispatch } from '../store';
import { confirmationAwaited, linkSent } from './state';

export function useLinkSender() {
  const dispatch = useAppDispatch();
  const { run, isBusy, problem } = useAction('sendSignInLink');

  /** Resolves to whether the mail went. */
  async function send(email: string) {
    const wasSent = !(await run({ email })).problem;
    if (wasSent) {
      dispatch((_dispatch, getState) =>
        dispatch(
          getState().session.userId
            ? confirmationAwaited(email)
            : linkSent({ email, sentAt: serverNow(getState()) }),
        ),
      );
    }
    return wasSent;
  }

  return { send, isBusy, problem };
}

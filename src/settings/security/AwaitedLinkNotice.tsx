import { SIGN_IN_LINK_LIFETIME } from '../../../domain';
import { Notice } from '../../components';
import { useAppSelector, useNow } from '../../store';

/** Shows for as long as the link works. */
export function AwaitedLinkNotice() {
  const { emailToConfirm, linkSentAt = 0 } = useAppSelector(
    state => state.account,
  );
  const isLive = useNow() < linkSentAt + SIGN_IN_LINK_LIFETIME;
  return emailToConfirm && isLive ? (
    <Notice
      icon="mail-unread-outline"
      title="Check your inbox."
      message={`On this phone, tap the link we sent to ${emailToConfirm}`}
    />
  ) : null;
}

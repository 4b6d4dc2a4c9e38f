import { Notice } from '../../components';
import { useAppSelector } from '../../store';

export function AwaitedLinkNotice() {
  const email = useAppSelector(state => state.account.emailToConfirm);
  return email ? (
    <Notice
      icon="mail-unread-outline"
      title="Check your inbox."
      message={`On this phone, tap the link we sent to ${email}`}
    />
  ) : null;
}

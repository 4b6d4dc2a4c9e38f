import { Dialog } from '../../components';
import { useAppDispatch } from '../../store';
import { signOut } from '../signInThunks';
import { UnsentWarning } from './UnsentWarning';

type Props = { visible: boolean; onClose: () => void };

export function SignOutDialog(props: Props) {
  const dispatch = useAppDispatch();
  return (
    <Dialog
      {...props}
      dish="wave"
      title="Sign out?"
      message="This phone forgets you. Your account stays as it is for when you’re back."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      onConfirm={() => dispatch(signOut())}
    >
      <UnsentWarning />
    </Dialog>
  );
}

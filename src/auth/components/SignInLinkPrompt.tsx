import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { isPassing } from '../../api/problems';
import { Dialog } from '../../components';
import type { SignedOutRoutes } from '../routes';
import { useSignInLink } from '../useSignInLink';
import { UnsentWarning } from './UnsentWarning';
import { Waiting } from './Waiting';

/** Meets a sign-in link on whichever screen it arrives. */
export function SignInLinkPrompt({ isSignedIn }: { isSignedIn: boolean }) {
  const navigation = useNavigation<NavigationProp<SignedOutRoutes>>();
  const { stage, held, redeem, dismiss } = useSignInLink(isSignedIn);

  if (stage === 'checking') {
    return <Waiting message="Checking your link…" />;
  }
  if (!held) {
    return null;
  }

  const { link, problem } = held;
  const dialog = {
    visible: stage === 'asking',
    dish: 'letter',
    cancelLabel: 'Not now',
    onClose: dismiss,
    onConfirm: () => redeem(link),
  } as const;

  function askForAnother() {
    dismiss();
    navigation.navigate('Email', undefined, { pop: true });
  }

  return problem ? (
    <Dialog
      {...dialog}
      title="That link didn’t work"
      message={problem.message}
      {...(isPassing(problem)
        ? { confirmLabel: 'Retry' }
        : { confirmLabel: 'Get a new link', onConfirm: askForAnother })}
    />
  ) : (
    <Dialog
      {...dialog}
      title={isSignedIn ? 'Switch accounts?' : 'Is this you?'}
      message={`This link signs you in as ${link.email}. Carry on only if that address is yours.`}
      confirmLabel={isSignedIn ? 'Sign out and switch' : 'Yes, sign me in'}
    >
      <UnsentWarning />
    </Dialog>
  );
}

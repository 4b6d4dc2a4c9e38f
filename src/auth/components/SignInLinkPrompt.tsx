import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { isPassing } from '../../api/problems';
import { Dialog, Text } from '../../components';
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
      icon="unlink-outline"
      title="That link didn’t work"
      message={problem.message}
      {...(isPassing(problem)
        ? { confirmLabel: 'Retry' }
        : { confirmLabel: 'Get a new link', onConfirm: askForAnother })}
    />
  ) : (
    <Dialog
      {...dialog}
      dish="letter"
      title={isSignedIn ? 'Switch accounts?' : 'Is this you?'}
      message="Carry on only if this address is yours. The link signs you in as:"
      confirmLabel={isSignedIn ? 'Sign out and switch' : 'Yes, sign me in'}
    >
      <Text variant="title" align="center">
        {link.email}
      </Text>
      <UnsentWarning />
    </Dialog>
  );
}

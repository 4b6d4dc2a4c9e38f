import { StyleSheet } from 'react-native';
import { readInviteLink } from '../../../domain';
import {
  Button,
  Notice,
  ProblemNotice,
  Screen,
  Stack,
  Text,
} from '../../components';
import { LegalLinks } from '../../settings/LegalLinks';
import { useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { Welcome } from '../components/Welcome';
import type { SignedOutScreenProps } from '../routes';
import { useProviderSignIn } from '../useProviderSignIn';

export default function SignInScreen({
  navigation,
}: SignedOutScreenProps<'SignIn'>) {
  const { run: signInWith, isBusy, problem } = useProviderSignIn();
  const { meansToStay: wasShutOut, hasDeletedAccount } = useAppSelector(
    state => state.signIn,
  );
  const isInvited = useAppSelector(state =>
    state.device.links.some(readInviteLink),
  );

  return (
    <Screen hero={<Welcome isInvited={isInvited} />} contentStyle={styles.ways}>
      <ProblemNotice problem={problem} />
      {wasShutOut && !problem && (
        <Notice
          title="You’ve been signed out."
          message="Another device signed this one out, or the account was deleted."
        />
      )}
      {hasDeletedAccount && !problem && (
        <Notice
          title="Your account is deleted."
          message="Thanks for eating with us."
        />
      )}
      <Button
        label="Continue with Apple"
        icon="logo-apple"
        variant="apple"
        disabled={isBusy}
        onPress={() => signInWith('apple')}
      />
      <Button
        label="Continue with Google"
        icon="logo-google"
        variant="outline"
        disabled={isBusy}
        onPress={() => signInWith('google')}
      />
      <Button
        label="Email me a link"
        icon="mail-outline"
        variant="tinted"
        disabled={isBusy}
        onPress={() => navigation.navigate('Email')}
      />
      <Stack gap="none" style={styles.smallPrint}>
        <Text variant="caption" tone="muted" align="center">
          By continuing, you agree to our terms.
        </Text>
        <LegalLinks />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ways: { justifyContent: 'center', paddingHorizontal: spacing.xxl },
  smallPrint: { marginBottom: -spacing.md },
});

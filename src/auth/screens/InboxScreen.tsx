import { SECOND, SIGN_IN_LINK_MINUTES } from '../../../domain';
import {
  Button,
  Header,
  IconCircle,
  ProblemNotice,
  Screen,
  Stack,
  Text,
  toast,
} from '../../components';
import { useAppSelector, useNow } from '../../store';
import { Question } from '../components/Question';
import type { SignedOutScreenProps } from '../routes';
import { useLinkSender } from '../useLinkSender';

/** Long enough for the first mail to arrive, so that impatience does not use up the address's allowance. */
const RESEND_AFTER = 30 * SECOND;

export default function InboxScreen({
  navigation,
  route,
}: SignedOutScreenProps<'Inbox'>) {
  const { email } = route.params;
  const { send, problem } = useLinkSender();
  const sentAt = useAppSelector(state => state.signIn.awaitedLink?.sentAt ?? 0);
  const wait = Math.ceil((sentAt + RESEND_AFTER - useNow(SECOND)) / SECOND);

  async function resend() {
    if (await send(email)) {
      toast('A new link is on its way');
    }
  }

  return (
    <Screen
      header={<Header title="Sign in by email" />}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button
            label={wait > 0 ? `Send it again in ${wait} s` : 'Send it again'}
            variant="tinted"
            disabled={wait > 0}
            onPress={resend}
          />
          <Button
            label="Use another address"
            variant="link"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <Stack grow justify="center">
        <Question
          picture={<IconCircle dish="letter" size={112} />}
          title="Check your inbox"
        >
          On this phone, tap the link we sent to{' '}
          <Text bold tone="ink">
            {email}
          </Text>
        </Question>
        <Text tone="muted" align="center">
          It works once, for {SIGN_IN_LINK_MINUTES} minutes.{'\n'}Nothing there?
          Have a look in spam.
        </Text>
      </Stack>
    </Screen>
  );
}

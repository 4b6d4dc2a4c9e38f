import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { requests } from '../../../domain';
import { Button, Header, ProblemNotice, Screen } from '../../components';
import { useAppSelector } from '../../store';
import { EmailField } from '../components/EmailField';
import { Question } from '../components/Question';
import type { SignedOutScreenProps } from '../routes';
import { useLinkSender } from '../useLinkSender';

export default function EmailScreen({
  navigation,
}: SignedOutScreenProps<'Email'>) {
  const { send, isBusy, problem } = useLinkSender();
  const lastEmail = useAppSelector(state => state.signIn.awaitedLink?.email);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requests.sendSignInLink),
    defaultValues: { email: lastEmail ?? '' },
  });
  const submit = handleSubmit(async ({ email }) => {
    if (await send(email)) {
      navigation.navigate('Inbox', { email });
    }
  });

  return (
    <Screen
      header={<Header title="Sign in by email" />}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button
            label="Send the link"
            busy={isBusy}
            onPress={() => submit()}
          />
        </>
      }
    >
      <Question title="What’s your email?">
        We’ll send a link that gets you in.
      </Question>
      <EmailField control={control} onSubmit={submit} />
    </Screen>
  );
}

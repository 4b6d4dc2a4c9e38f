import { Button, Header, ProblemNotice, Screen } from '../../components';
import { EmailField } from '../components/EmailField';
import { Question } from '../components/Question';
import type { SignedOutScreenProps } from '../routes';
import { useEmailForm } from '../useEmailForm';

export default function EmailScreen({
  navigation,
}: SignedOutScreenProps<'Email'>) {
  const { control, submit, isBusy, problem } = useEmailForm(email =>
    navigation.navigate('Inbox', { email }),
  );

  return (
    <Screen
      header={<Header title="Sign in by email" />}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button label="Send the link" busy={isBusy} onPress={submit} />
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

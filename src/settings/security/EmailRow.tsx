import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { requests } from '../../../domain';
import { EmailField } from '../../auth/components/EmailField';
import { useLinkSender } from '../../auth/useLinkSender';
import { Button, ProblemNotice, Sheet, Text } from '../../components';
import { useAppSelector } from '../../store';
import { AwaitedLinkNotice } from './AwaitedLinkNotice';
import { MethodRow } from './MethodRow';

export function EmailRow({ isLinked }: { isLinked: boolean }) {
  const [isAsking, setAsking] = useState(false);
  const { send, isBusy, problem } = useLinkSender();
  const awaited = useAppSelector(state => state.account.emailToConfirm);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requests.sendSignInLink),
    defaultValues: { email: awaited ?? '' },
  });
  const submit = handleSubmit(async ({ email }) =>
    setAsking(!(await send(email))),
  );

  return (
    <>
      <MethodRow method="email" isLinked={isLinked}>
        {!isLinked && (
          <Button
            small
            variant="tinted"
            label="Link"
            spokenLabel="Link an email"
            onPress={() => setAsking(true)}
          />
        )}
      </MethodRow>
      {!isLinked && <AwaitedLinkNotice />}
      <Sheet
        title="Link an email"
        visible={isAsking}
        onClose={() => setAsking(false)}
        footer={
          <Button
            label="Send the link"
            busy={isBusy}
            onPress={() => submit()}
          />
        }
      >
        <Text tone="muted">We’ll send a link to check that it’s yours.</Text>
        <EmailField control={control} onSubmit={submit} />
        <ProblemNotice problem={problem} />
      </Sheet>
    </>
  );
}

import { useState } from 'react';
import { EmailField } from '../../auth/components/EmailField';
import { useEmailForm } from '../../auth/useEmailForm';
import { Button, ProblemNotice, Sheet, Text } from '../../components';
import { AwaitedLinkNotice } from './AwaitedLinkNotice';
import { MethodRow } from './MethodRow';

export function EmailRow({ isLinked }: { isLinked: boolean }) {
  const [isAsking, setAsking] = useState(false);
  const { control, submit, isBusy, problem } = useEmailForm(() =>
    setAsking(false),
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
        footer={<Button label="Send the link" busy={isBusy} onPress={submit} />}
      >
        <Text tone="muted">We’ll send a link to check that it’s yours.</Text>
        <EmailField control={control} onSubmit={submit} />
        <ProblemNotice problem={problem} />
      </Sheet>
    </>
  );
}

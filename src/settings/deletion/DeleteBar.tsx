import { useState } from 'react';
import { Button, RequestDialog } from '../../components';
import { AwaitedLinkNotice } from '../security/AwaitedLinkNotice';
import { ProofSheet } from './ProofSheet';
import { useDeletion } from './useDeletion';

export function DeleteBar() {
  const { methods, isChecking, isProved, noteProof, deletion } = useDeletion();
  const [asking, setAsking] = useState<'proof' | 'lastWord'>();
  const close = () => setAsking(undefined);

  return (
    <>
      {isProved ? (
        <Button
          variant="danger"
          label="Delete my account"
          onPress={() => setAsking('lastWord')}
        />
      ) : (
        <>
          <AwaitedLinkNotice />
          <Button
            label="First, confirm it’s you"
            icon="lock-closed-outline"
            busy={isChecking}
            onPress={() => setAsking('proof')}
          />
        </>
      )}
      <ProofSheet
        visible={asking === 'proof'}
        methods={methods}
        onProved={noteProof}
        onClose={close}
      />
      <RequestDialog
        visible={asking === 'lastWord'}
        icon="trash-outline"
        title="Delete your account?"
        message="You’ll be signed out everywhere. This can’t be undone."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        destructive
        request={deletion.run}
        onClose={close}
      />
    </>
  );
}

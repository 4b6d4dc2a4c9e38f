import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { GroupKey } from '../../../domain';
import { Button, Dialog } from '../../components';
import { useAction } from '../../store';
import { spacing } from '../../theme';

/** Asks first, because invites that are already sent stop working. */
export function NewCodeButton({ groupId }: GroupKey) {
  const { run, problem, clearProblem } = useAction('renewInvite');
  const [isAsking, setAsking] = useState(false);

  async function renew() {
    if (!(await run({ groupId })).problem) {
      setAsking(false);
    }
  }

  return (
    <>
      <Button
        label="New code"
        variant="link"
        onPress={() => setAsking(true)}
        style={styles.link}
      />
      <Dialog
        visible={isAsking}
        icon="refresh"
        title="Make a new code?"
        message="The old code, link and QR code stop working. Everyone who has joined stays."
        confirmLabel="Replace the code"
        error={problem?.message}
        onConfirm={renew}
        onClose={() => setAsking(false)}
        onHidden={clearProblem}
      />
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });

import { StyleSheet } from 'react-native';
import type { GroupKey } from '../../../domain';
import { AskFirst, Button } from '../../components';
import { useAction } from '../../store';
import { spacing } from '../../theme';

/** Asks first, because invites that are already sent stop working. */
export function NewCodeButton({ groupId }: GroupKey) {
  const { run } = useAction('renewInvite');

  return (
    <AskFirst
      icon="refresh"
      title="Make a new code?"
      message="The old code, link and QR code stop working. Everyone who has joined stays."
      confirmLabel="Replace the code"
      request={() => run({ groupId })}
    >
      {ask => (
        <Button
          label="New code"
          variant="link"
          onPress={ask}
          style={styles.link}
        />
      )}
    </AskFirst>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });

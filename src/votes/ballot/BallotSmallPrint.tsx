import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text, type Action } from '../../components';
import { spacing } from '../../theme';

/** Says that ballots are not secret, beside the way out of this one. */
export function BallotSmallPrint({ wayOut }: { wayOut: Action }) {
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name="eye-outline" size={16} tone="muted" />
      <Text variant="caption" tone="muted" grow>
        Ballots aren’t secret
      </Text>
      <Button variant="link" {...wayOut} />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginVertical: -spacing.sm } });

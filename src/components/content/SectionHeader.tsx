import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from '../basics/Row';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import type { Action } from '../controls/useSinglePress';

type Props = {
  title: string;
  aside?: string;
  action?: Action & { spokenLabel?: string };
  /** The size of a field's label, for use inside a card. */
  small?: boolean;
};

/** A section's title, with a quiet aside or a link at the far end. */
export function SectionHeader({ title, aside, action, small }: Props) {
  return (
    <Row style={!small && styles.section}>
      <Text variant={small ? 'label' : 'heading'} heading style={styles.title}>
        {title}
      </Text>
      {aside ? (
        <Text tone="muted" align="right">
          {aside}
        </Text>
      ) : null}
      {action && <Button variant="link" style={styles.link} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  title: { flex: 1, minWidth: '40%' },
  // The 44 pt target reaches into the gaps, so a link does not make the header taller.
  link: { marginVertical: -spacing.md },
});

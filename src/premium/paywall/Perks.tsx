import { StyleSheet } from 'react-native';
import type { Tier } from '../../../domain';
import { IconCircle, Row, Text } from '../../components';
import { perks } from './pitches';

export function Perks({ tier }: { tier: Tier }) {
  return (
    <Row role="list" aria-label="What you get" gap="md" wrap>
      {perks[tier].map(({ dish, label }) => (
        <Row key={label} role="listitem" style={styles.half}>
          <IconCircle dish={dish} />
          <Text variant="label" grow>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '45%' } });

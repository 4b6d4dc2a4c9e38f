import { StyleSheet } from 'react-native';
import type { summariseTotals } from '../../../domain';
import { Card, Icon, Row, Text } from '../../components';
import { spacing } from '../../theme';
import { busyWords, costWords, noiseWords } from '../answerWords';

export function TotalsTiles({
  busy,
  noise,
  costs,
}: ReturnType<typeof summariseTotals>) {
  const [cost, ...otherCosts] = costs.map(({ average, currency }) =>
    costWords(average, currency),
  );
  const tiles = [
    { icon: 'people', name: 'How busy', value: busy && busyWords[busy] },
    {
      icon: 'volume-medium',
      name: 'How loud',
      value: noise && noiseWords[noise],
    },
    { icon: 'wallet', name: 'Per person', value: cost },
  ] as const;
  return (
    <>
      <Row align="stretch">
        {tiles.map(({ icon, name, value }) => (
          <Card
            key={name}
            grow
            gap="xxs"
            align="center"
            accessible
            role="img"
            aria-label={`${name}: ${value ?? 'nobody has said'}`}
            style={styles.tile}
          >
            <Icon name={icon} tone={value ? 'action' : 'hint'} />
            <Text variant="title" align="center" tone={value ? 'ink' : 'hint'}>
              {value ?? '–'}
            </Text>
            <Text variant="caption" tone="muted" align="center">
              {name}
            </Text>
          </Card>
        ))}
      </Row>
      {otherCosts.length > 0 && (
        <Text variant="caption" tone="muted">
          In other currencies: {otherCosts.join(', ')} per person
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});

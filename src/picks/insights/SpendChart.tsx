import moment from 'moment';
import { View } from 'react-native';
import { decimalsOf, formatAmount, type Spending } from '../../../domain';
import { Card, Row, Stack, Text } from '../../components';
import { makeStyles, radii } from '../../theme';

const DINNERS_SHOWN = 5;
const TALLEST_BAR = 88;

export function SpendChart({ currency, average, dinners }: Spending) {
  const styles = useStyles();
  const shown = dinners.slice(-DINNERS_SHOWN);
  const dearest = Math.max(...shown.map(dinner => dinner.average), 1);
  const unit = 10 ** decimalsOf(currency);
  // The answers are rough, so their averages are shown in whole units.
  const roughly = (amount: number) =>
    formatAmount(Math.round(amount / unit) * unit, currency, { short: true });

  return (
    <Card>
      <Row wrap justify="between">
        <Stack gap="none">
          <Text variant="heading" heading>
            Average spend
          </Text>
          <Text tone="muted">
            Each,{' '}
            {dinners.length === 1
              ? 'at one dinner'
              : `over ${dinners.length} dinners`}
          </Text>
        </Stack>
        <Text variant="display" tone="action" tabular>
          {roughly(average)}
        </Text>
      </Row>
      <Row gap="xs" align="end">
        {shown.map(dinner => {
          const day = moment(dinner.mealAt).format('D MMM');
          const cost = roughly(dinner.average);
          return (
            <Stack
              key={dinner.id}
              grow
              gap="xs"
              align="center"
              accessible
              role="img"
              aria-label={`${day}: ${cost} each`}
            >
              <Text variant="tag" align="center" tabular>
                {cost}
              </Text>
              <View
                style={[
                  styles.bar,
                  { height: (TALLEST_BAR * dinner.average) / dearest },
                ]}
              />
              <Text variant="caption" tone="muted" align="center">
                {day}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    width: 32,
    minHeight: 2,
    borderRadius: radii.thumb,
    backgroundColor: colors.brand,
  },
}));

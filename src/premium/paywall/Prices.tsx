import { compact } from 'es-toolkit';
import {
  formatAmount,
  yearlySaving,
  type BillingPeriod,
} from '../../../domain';
import { Icon, Pill, Row, Text, Touchable } from '../../components';
import { makeStyles, radii, spacing } from '../../theme';
import { periodNames } from '../premiumWords';
import type { OfferedProduct } from './useOffer';

type Props = {
  products: OfferedProduct[];
  chosen: OfferedProduct | undefined;
  onChoose(period: BillingPeriod): void;
};

function wordsFor(
  { period, price, currency }: OfferedProduct,
  monthly: OfferedProduct | undefined,
) {
  const isYearly = period === 'year';
  const saving = isYearly && monthly ? yearlySaving(monthly.price, price) : 0;
  return {
    name: periodNames[period],
    price: formatAmount(price, currency),
    note: isYearly
      ? `${formatAmount(Math.ceil(price / 12), currency)} a month`
      : 'Billed each month',
    saving: saving > 0 && `Save ${saving}%`,
  };
}

export function Prices({ products, chosen, onChoose }: Props) {
  const styles = useStyles();
  const monthly = products.find(({ period }) => period === 'month');
  return (
    <Row
      role="radiogroup"
      aria-label="How often you pay"
      gap="md"
      align="stretch"
      style={styles.tiles}
    >
      {products.map(product => {
        const words = wordsFor(product, monthly);
        const isChosen = product.id === chosen?.id;
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-checked={isChosen}
            label={compact(Object.values(words)).join(', ')}
            onPress={() => onChoose(product.period)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Row>
              <Text variant="label" grow>
                {words.name}
              </Text>
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isChosen ? 'action' : 'outline'}
              />
            </Row>
            <Text variant="hero">{words.price}</Text>
            <Text variant="caption" tone="muted">
              {words.note}
            </Text>
            {words.saving && (
              <Pill tone="gradient" label={words.saving} style={styles.flag} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: { marginTop: spacing.md },
  tile: {
    flex: 1,
    justifyContent: 'flex-start',
    padding: spacing.md,
    paddingTop: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.track,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.tint },
  flag: { position: 'absolute', top: -14, left: spacing.sm },
}));

import { range, union, xor } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { priceSigns } from '../../../../domain';
import { Card, Row, Segmented, SwitchRow, Text } from '../../../components';
import { priceName } from '../../../places';
import { spacing } from '../../../theme';
import { tapPrice } from '../filterScales';
import type { FilterProps } from '../useVoteChoices';
import { CuisinePicker } from './CuisinePicker';

// Side by side, the whole form fits a usual phone; with less room the options drop under their name.
const NAME_WIDTH = 76;
const OPTIONS_WIDTH = 210;

const RATINGS = [0, 3.5, 4, 4.5];

const priceOptions = [1, 2, 3, 4].map(level => ({
  value: level,
  label: priceSigns(level),
  spokenLabel: priceName(level),
}));

const fastFoodOptions = [
  { value: 'include', label: 'Include' },
  { value: 'exclude', label: 'Exclude' },
  { value: 'only', label: 'Only' },
] as const;

/** Letting in a place of one's own can leave a minimum that is not among the usual ones. */
const ratingOptions = (minRating: number) =>
  union(RATINGS, [minRating])
    .sort((a, b) => a - b)
    .map(value => ({ value, label: value ? `${value.toFixed(1)}+` : 'Any' }));

export function FiltersCard({
  filters,
  isMealNow,
  onChange,
}: FilterProps & { isMealNow: boolean }) {
  const prices = range(filters.priceMin, filters.priceMax + 1);
  return (
    <Card gap="sm" style={styles.card}>
      <CuisinePicker
        chosen={filters.cuisines}
        onChange={cuisines => onChange({ cuisines })}
      />
      <Choice
        label="Price"
        multiple
        options={priceOptions}
        value={prices}
        onChange={next => onChange(xor(prices, next).reduce(tapPrice, filters))}
      />
      <Choice
        label="Rating"
        options={ratingOptions(filters.minRating)}
        value={filters.minRating}
        onChange={minRating => onChange({ minRating })}
      />
      <Choice
        label="Fast food"
        options={fastFoodOptions}
        value={filters.fastFood}
        onChange={fastFood => onChange({ fastFood })}
      />
      <SwitchRow
        label={isMealNow ? 'Open now' : 'Open when we eat'}
        value={filters.openNow}
        onChange={openNow => onChange({ openNow })}
      />
    </Card>
  );
}

function Choice<Value>(props: ComponentProps<typeof Segmented<Value>>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" wrap>
      <Text
        variant="label"
        heading
        style={{ minWidth: NAME_WIDTH * fontScale }}
      >
        {props.label}
      </Text>
      <Segmented
        {...props}
        style={[styles.options, { flexBasis: OPTIONS_WIDTH * fontScale }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  options: { flexGrow: 1, flexShrink: 1 },
});

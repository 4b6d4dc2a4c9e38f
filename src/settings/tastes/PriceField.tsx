import { useController } from 'react-hook-form';
import { priceSigns, type Tastes } from '../../../domain';
import { Dish, Icon, Stack, Text, Touchable } from '../../components';
import { makeStyles, radii, spacing } from '../../theme';

const prices = [
  { level: 1, dish: 'fries', title: 'Cheap eats', hint: 'Quick and cheerful' },
  { level: 2, dish: 'ramen', title: 'Easy-going', hint: 'A relaxed sit-down' },
  { level: 3, dish: 'steak', title: 'A treat', hint: 'Worth dressing up for' },
  { level: 4, dish: 'lobster', title: 'All out', hint: 'The best in town' },
] as const;

export function PriceField() {
  const styles = useStyles();
  const { field } = useController<Tastes, 'defaultPrice'>({
    name: 'defaultPrice',
  });

  return (
    <Stack gap="sm" role="radiogroup" aria-label="Usual spend">
      {prices.map(({ level, dish, title, hint }) => {
        const isChosen = field.value === level;
        return (
          <Touchable
            key={level}
            role="radio"
            label={`${title}, price ${level} of ${prices.length}`}
            aria-checked={isChosen}
            onPress={() => field.onChange(level)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Dish name={dish} size={40} />
            <Stack gap="none" grow>
              <Text variant="title">
                {title} <Text tone="action">{priceSigns(level)}</Text>
              </Text>
              <Text tone="muted">{hint}</Text>
            </Stack>
            <Icon
              name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
              tone={isChosen ? 'action' : 'outline'}
              size={24}
            />
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.tint },
}));

import { StyleSheet, View } from 'react-native';
import { cuisineLabel, cuisines } from '../../../domain';
import { Chip, ChipGroup, dishForCuisine, Stack } from '../../components';
import { useChoices } from './useChoices';

export function CuisinesField() {
  const choices = useChoices('cuisines', cuisines);
  return (
    <Stack role="group" aria-label="Favourite cuisines">
      <ChipGroup>
        {choices.map(({ option, ...choice }) => (
          <View key={option} style={styles.fillsItsRow}>
            <Chip
              label={cuisineLabel(option)}
              dish={dishForCuisine(option)}
              {...choice}
            />
          </View>
        ))}
      </ChipGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({ fillsItsRow: { flexGrow: 1 } });

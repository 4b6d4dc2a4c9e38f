import { cuisineLabel, cuisines } from '../../../domain';
import { Chip, ChipGroup, dishForCuisine, Stack } from '../../components';
import { useChoices } from './useChoices';

export function CuisinesField() {
  const choices = useChoices('cuisines', cuisines);
  return (
    <Stack role="group" aria-label="Favourite cuisines">
      <ChipGroup>
        {choices.map(({ option, ...choice }) => (
          <Chip
            key={option}
            label={cuisineLabel(option)}
            dish={dishForCuisine(option)}
            {...choice}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}

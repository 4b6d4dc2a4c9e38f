import { union, xor } from 'es-toolkit';
import { useState } from 'react';
import { cuisineLabel, cuisines, type Cuisine } from '../../../../domain';
import {
  Button,
  Chip,
  ChipGroup,
  dishForCuisine,
  SectionHeader,
  Sheet,
  Stack,
  Text,
} from '../../../components';

const POPULAR = cuisines.slice(0, 8);

type Props = { chosen: Cuisine[]; onChange(chosen: Cuisine[]): void };

export function CuisinePicker({ chosen, onChange }: Props) {
  const [isShowingAll, setShowingAll] = useState(false);
  // The chosen lead the row, but it is not sorted again at each tap, which would move a chip from under the thumb.
  const [leading, setLeading] = useState(chosen);

  function closeSheet() {
    setLeading(chosen);
    setShowingAll(false);
  }

  const chipsFor = (offered: readonly Cuisine[]) => (
    <>
      <Chip
        label="Our favourites"
        dish="sparkles"
        selected={chosen.length === 0}
        onPress={() => onChange([])}
      />
      {offered.map(cuisine => (
        <Chip
          key={cuisine}
          label={cuisineLabel(cuisine)}
          dish={dishForCuisine(cuisine)}
          selected={chosen.includes(cuisine)}
          onPress={() => onChange(xor(chosen, [cuisine]))}
        />
      ))}
    </>
  );

  return (
    <Stack gap="xs">
      <SectionHeader
        small
        title={
          chosen.length > 1 ? `Cuisine · ${chosen.length} chosen` : 'Cuisine'
        }
        action={{
          label: `All ${cuisines.length}`,
          spokenLabel: `All ${cuisines.length} cuisines`,
          onPress: () => setShowingAll(true),
        }}
      />
      <ChipGroup scroll>{chipsFor(union(leading, POPULAR))}</ChipGroup>
      <Sheet
        title="What do you fancy?"
        visible={isShowingAll}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <Text tone="muted">
          Pick any you like, or let everyone’s favourites shape the ballot.
        </Text>
        <ChipGroup>{chipsFor(cuisines)}</ChipGroup>
      </Sheet>
    </Stack>
  );
}

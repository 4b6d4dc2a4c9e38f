import { Chip, ChipGroup, SectionHeader } from '../../components';
import { placeName, usePlaces } from '../usePlaces';

type Props = {
  placeIds: string[];
  max: number;
  onRemove(placeId: string): void;
};

export function PickedPlaces({ placeIds, max, onRemove }: Props) {
  const placeOf = usePlaces(placeIds);
  return (
    <>
      <SectionHeader
        small
        title="Your picks"
        aside={`${placeIds.length} of ${max}`}
      />
      <ChipGroup scroll>
        {placeIds.map(placeId => {
          const name = placeName(placeOf(placeId));
          return (
            <Chip
              key={placeId}
              icon="close"
              label={name}
              spokenLabel={`Remove ${name}`}
              role="button"
              selected
              onPress={() => onRemove(placeId)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}

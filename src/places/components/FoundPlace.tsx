import { Card, IconButton, Pill, Text } from '../../components';
import type { ShownPlace } from '../placeWords';
import { PlaceFacts } from './PlaceFacts';
import { PlaceRow } from './PlaceRow';

type Props = {
  place: ShownPlace;
  isPicked: boolean;
  canAdd: boolean;
  onAdd(): void;
};

/** A match in a search by name. Its address tells a chain's branches apart. */
export function FoundPlace({ place, isPicked, canAdd, onAdd }: Props) {
  return (
    <Card padding="md">
      <PlaceRow
        place={place}
        subtitle={
          <>
            <PlaceFacts place={place} />
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {place.address}
            </Text>
          </>
        }
        accessory={
          isPicked ? (
            <Pill label="Added" tone="success" />
          ) : (
            <IconButton
              icon="add"
              variant="tinted"
              label={`Add ${place.name}`}
              disabled={!canAdd}
              onPress={onAdd}
            />
          )
        }
      />
    </Card>
  );
}

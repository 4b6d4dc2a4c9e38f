import { isTrading } from '../../../domain';
import { Card, IconButton, Pill, Text } from '../../components';
import type { ShownPlace } from '../placeWords';
import { OpenStatus } from './OpenStatus';
import { PlaceFacts } from './PlaceFacts';
import { PlaceRow } from './PlaceRow';

type Props = {
  place: ShownPlace;
  isPicked: boolean;
  canAdd: boolean;
  onAdd(): void;
  onOpen(): void;
};

/** A place that can be picked. Its address tells a chain's branches apart. */
export function FoundPlace({ place, isPicked, canAdd, onAdd, onOpen }: Props) {
  return (
    <Card padding="md">
      <PlaceRow
        place={place}
        onPress={onOpen}
        subtitle={
          <>
            <PlaceFacts place={place} />
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {place.address}
            </Text>
            {!isTrading(place) && <OpenStatus place={place} inline />}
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
              disabled={!canAdd || !isTrading(place)}
              onPress={onAdd}
            />
          )
        }
      />
    </Card>
  );
}

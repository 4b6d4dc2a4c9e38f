import { isString } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { IconButton, ListRow, Row, Skeleton, Stack } from '../../components';
import { radii } from '../../theme';
import { describePlace, RETIRED_NOTE, type ShownPlace } from '../placeWords';
import { placeName, usePlace } from '../usePlaces';
import { PlaceFacts } from './PlaceFacts';
import { PlacePhoto } from './PlacePhoto';

type Props = Omit<ComponentProps<typeof ListRow>, 'title' | 'icon'> & {
  /** A place, or the id of one to load. */
  place: ShownPlace | string;
  photoSize?: number;
};

const whyUnknown = {
  loading: undefined,
  ready: RETIRED_NOTE,
  offline: 'Its name loads when you’re online',
  error: 'Its name didn’t load',
};

/** A thumbnail, a name and, unless given another second line, the place's facts. Its Card gives it padding. */
export function PlaceRow({
  place: given,
  photoSize = 56,
  leading,
  subtitle,
  accessory,
  ...row
}: Props) {
  const source = usePlace(isString(given) ? given : undefined);
  const place = isString(given) ? source.data : given;

  if (!place && source.status === 'loading') {
    return (
      <Row gap="md" accessible role="progressbar" aria-label="Loading">
        <Skeleton width={photoSize} height={photoSize} radius={radii.control} />
        <Stack gap="sm" grow>
          <Skeleton width="60%" />
          <Skeleton width="40%" height={10} />
        </Stack>
      </Row>
    );
  }

  const title = placeName({ data: place });
  const facts = place ? describePlace(place) : whyUnknown[source.status];
  return (
    <ListRow
      title={title}
      subtitle={subtitle ?? (place ? <PlaceFacts place={place} /> : facts)}
      label={[row.overline, title, isString(subtitle) ? subtitle : facts]
        .filter(isString)
        .join(', ')}
      leading={
        <>
          {leading}
          <PlacePhoto
            place={place}
            placeId={isString(given) ? given : undefined}
            size={photoSize}
          />
        </>
      }
      accessory={
        <>
          {source.status === 'error' && (
            <IconButton
              icon="refresh"
              label="Load this place again"
              tone="action"
              onPress={source.retry}
            />
          )}
          {accessory}
        </>
      }
      {...row}
    />
  );
}

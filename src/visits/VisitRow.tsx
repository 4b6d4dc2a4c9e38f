import { compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import type { Visit } from '../../domain';
import { PlaceRow, RETIRED_NOTE, usePlace } from '../places';
import { useOccasion } from './useOccasion';

type Props = Omit<ComponentProps<typeof PlaceRow>, 'place' | 'subtitle'> & {
  visit: Visit;
  /** In place of the place's facts. */
  note?: string;
};

/** A visit's place, under when it was and with whom. */
export function VisitRow({ visit, note, ...row }: Props) {
  const occasion = useOccasion(visit);
  const isRetired = usePlace(visit.placeId).data === null;
  return (
    <PlaceRow
      place={visit.placeId}
      overline={occasion}
      subtitle={
        note ? compact([isRetired && RETIRED_NOTE, note]).join('\n') : undefined
      }
      {...row}
    />
  );
}

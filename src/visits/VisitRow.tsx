import { compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { HOUR, type Visit } from '../../domain';
import { useMyGroups } from '../groups/useMyGroups';
import { PlaceRow, RETIRED_NOTE, usePlace } from '../places';
import { useNow } from '../store';
import { dayWords } from '../time';

type Props = Omit<ComponentProps<typeof PlaceRow>, 'place' | 'subtitle'> & {
  visit: Visit;
  /** In place of the place's facts. */
  note?: string;
};

/** A visit's place, under when it was and with whom. */
export function VisitRow({ visit, note, ...row }: Props) {
  const now = useNow(HOUR);
  const group = useMyGroups().data?.find(({ id }) => id === visit.groupId);
  const isRetired = usePlace(visit.placeId).data === null;
  return (
    <PlaceRow
      place={visit.placeId}
      overline={compact([dayWords(visit.date, now), group?.name]).join(' · ')}
      subtitle={
        note ? compact([isRetired && RETIRED_NOTE, note]).join('\n') : undefined
      }
      {...row}
    />
  );
}

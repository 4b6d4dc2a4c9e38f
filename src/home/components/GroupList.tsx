import { useState } from 'react';
import { Button, Row, SectionHeader } from '../../components';
import { GoogleCredit, usePlaces } from '../../places';
import type { HomeGroup } from '../useHome';
import { GroupRow } from './GroupRow';

/** Each row listens to its group's chat and plans, and may cost a Google look-up. */
const SHOWN_AT_FIRST = 5;

/** A group that is voting shows that instead, which spares looking its last winner up. */
const lastWinnerOf = ({ group, vote }: HomeGroup) =>
  vote ? undefined : group.recentWinners[0]?.placeId;

export function GroupList({ groups }: { groups: HomeGroup[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll
    ? groups
    : groups.filter(({ vote }, position) => vote || position < SHOWN_AT_FIRST);
  const placeIds = shown.flatMap(entry => lastWinnerOf(entry) ?? []);
  const placeOf = usePlaces(placeIds);
  const nameOf = (placeId?: string) => placeId && placeOf(placeId).data?.name;

  return (
    <>
      <SectionHeader title="Your groups" />
      {shown.map(entry => (
        <GroupRow
          key={entry.group.id}
          group={entry.group}
          isVoting={entry.vote !== undefined}
          lastWinner={nameOf(lastWinnerOf(entry))}
        />
      ))}
      {shown.length < groups.length && (
        <Button
          variant="link"
          label={`Show all ${groups.length} groups`}
          onPress={() => setShowsAll(true)}
        />
      )}
      {placeIds.some(nameOf) && (
        <Row justify="end">
          <GoogleCredit />
        </Row>
      )}
    </>
  );
}

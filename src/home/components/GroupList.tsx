import { Row, SectionHeader } from '../../components';
import { GoogleCredit, usePlaces } from '../../places';
import type { HomeGroup } from '../useHome';
import { GroupRow } from './GroupRow';

/** A group that is voting shows that instead, which spares looking its last winner up. */
const lastWinnerOf = ({ group, vote }: HomeGroup) =>
  vote ? undefined : group.recentWinners[0]?.placeId;

export function GroupList({ groups }: { groups: HomeGroup[] }) {
  const placeIds = groups.flatMap(entry => lastWinnerOf(entry) ?? []);
  const placeOf = usePlaces(placeIds);
  const nameOf = (placeId?: string) => placeId && placeOf(placeId).data?.name;

  return (
    <>
      <SectionHeader title="Your groups" />
      {groups.map(entry => (
        <GroupRow
          key={entry.group.id}
          group={entry.group}
          isVoting={entry.vote !== undefined}
          lastWinner={nameOf(lastWinnerOf(entry))}
        />
      ))}
      {placeIds.some(nameOf) && (
        <Row justify="end">
          <GoogleCredit />
        </Row>
      )}
    </>
  );
}

import { compact } from 'es-toolkit';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { plansFeed } from '../../api/plans';
import { Button, SectionHeader } from '../../components';
import { GoogleCredit, usePlaces } from '../../places';
import { selectFeed, useAppSelector, useNow } from '../../store';
import { outlookOf } from '../outlook';
import type { HomeGroup } from '../useHome';
import { GroupRow } from './GroupRow';

/** Each row listens to its group's chat and plans, and may cost a Google look-up. */
const SHOWN_AT_FIRST = 5;

export function GroupList({ groups }: { groups: HomeGroup[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll
    ? groups
    : groups.filter(({ vote }, position) => vote || position < SHOWN_AT_FIRST);

  return (
    <>
      <SectionHeader title="Your groups" />
      {shown.map(entry => (
        <GroupRow key={entry.group.id} {...entry} />
      ))}
      <RowsCredit rows={shown} />
      {shown.length < groups.length && (
        <Button
          variant="link"
          label={`Show all ${groups.length} groups`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

/** One credit for all the rows, when any of them names a place. */
function RowsCredit({ rows }: { rows: HomeGroup[] }) {
  const now = useNow();
  const plans = useAppSelector(
    state => rows.map(({ group }) => selectFeed(state, plansFeed(group.id))),
    shallowEqual,
  );
  const placeIds = compact(
    rows.map(
      ({ group, vote }, row) =>
        !vote && outlookOf(group, plans[row], now).placeId,
    ),
  );
  const placeOf = usePlaces(placeIds);
  return (
    placeIds.some(id => placeOf(id).data) && <GoogleCredit align="right" />
  );
}

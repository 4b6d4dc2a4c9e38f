import { useState } from 'react';
import type { Visit } from '../../domain';
import { historyFeed } from '../api/visits';
import { EmptyState } from '../components';
import { PlacePages } from '../places/components/PlacePages';
import { useFeed, useUserId } from '../store';
import { HistoryRow } from './history/HistoryRow';
import { VisitMenu } from './history/VisitMenu';

/** Everywhere I have been, newest first. */
export function HistoryList() {
  const history = useFeed(historyFeed(useUserId()));
  const [inMenu, setInMenu] = useState<Visit>();
  return (
    <>
      <PlacePages
        source={history}
        renderItem={({ item }) => (
          <HistoryRow visit={item} onMenu={setInMenu} />
        )}
        empty={
          <EmptyState
            dish="pin"
            title="No visits yet"
            hint="Say “On my way” to a winner, or “Going” to a plan, and the place is kept here."
          />
        }
      />
      <VisitMenu visit={inMenu} onClose={() => setInMenu(undefined)} />
    </>
  );
}

import { useState } from 'react';
import type { Visit } from '../../domain';
import { historyFeed } from '../api/visits';
import { EmptyState } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PlacePages } from '../places/components/PlacePages';
import { useFeed, useUserId } from '../store';
import { HistoryRow } from './history/HistoryRow';
import { VisitMenu } from './history/VisitMenu';

/** Everywhere I have been, newest first. */
export function HistoryList() {
  const navigation = useAppNavigation();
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
            hint="Dinners with your groups are kept here. On your own? Tap “I went today” on any place."
            action={{
              label: 'See tonight’s picks',
              onPress: () => navigation.navigate('Tonight'),
            }}
          />
        }
      />
      <VisitMenu visit={inMenu} onClose={() => setInMenu(undefined)} />
    </>
  );
}

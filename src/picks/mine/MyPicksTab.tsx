import { Button, Notice, Screen } from '../../components';
import { NearbyPicks } from '../components/NearbyPicks';
import { PickCard } from '../components/PickCard';
import { useMyPicks } from './useMyPicks';

export function MyPicksTab() {
  const { where, picks, hasHistory, dismiss } = useMyPicks();
  return (
    <Screen onRefresh={picks.retry}>
      <NearbyPicks
        title="Best for you"
        where={where}
        source={picks}
        isEmpty={picks.data?.length === 0}
        emptyHint="We found nowhere else nearby that suits you."
      >
        {cards => (
          <>
            {!hasHistory && (
              <Notice
                icon="sparkles"
                message="These start from your preferences. Every vote, review and favourite makes them better."
              />
            )}
            {cards.map(card => (
              <PickCard
                key={card.placeId}
                card={card}
                action={
                  <Button
                    label="Not for me"
                    spokenLabel={`Not for me: ${card.name}`}
                    icon="thumbs-down-outline"
                    variant="link"
                    onPress={() => dismiss(card)}
                  />
                }
              />
            ))}
          </>
        )}
      </NearbyPicks>
    </Screen>
  );
}

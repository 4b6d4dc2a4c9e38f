import { Button, Text } from '../../components';
import { NearbyPicks } from '../components/NearbyPicks';
import { PickCard } from '../components/PickCard';
import { useTonight } from './useTonight';

export function TonightPicks({ title }: { title: string }) {
  const { where, mealAt, picks, ...tonight } = useTonight();
  return (
    <NearbyPicks
      title={title}
      where={where}
      source={picks}
      isEmpty={picks.data?.length === 0}
      emptyHint="We found nowhere nearby that suits you and is open tonight."
    >
      {cards => (
        <>
          {cards.map(card => (
            <PickCard
              key={card.placeId}
              card={card}
              mealAt={mealAt}
              onOpen={tonight.noteOpened}
            />
          ))}
          {tonight.hasOpenedOne &&
            (tonight.hasMore ? (
              <Button
                label="More options"
                icon="add"
                variant="tinted"
                onPress={tonight.showMore}
              />
            ) : (
              <Text tone="muted" align="center">
                That’s all our picks for tonight.
              </Text>
            ))}
        </>
      )}
    </NearbyPicks>
  );
}

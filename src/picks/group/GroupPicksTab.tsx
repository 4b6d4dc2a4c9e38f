import { roundCenter } from '../../../domain';
import { Button, Notice, Screen } from '../../components';
import { useSearchCenter } from '../../location';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { GroupTabProps } from '../components/ForOneGroup';
import { NearbyPicks } from '../components/NearbyPicks';
import { PickCard } from '../components/PickCard';
import { useFreshAnswer } from '../useFreshAnswer';

export function GroupPicksTab({ group, groupPicker }: GroupTabProps) {
  const navigation = useAppNavigation();
  const where = useSearchCenter();
  const groupId = group.id;
  const picks = useFreshAnswer(
    'suggestForGroup',
    where.center && { groupId, center: roundCenter(where.center) },
  );
  const ownPlaceIds = picks.data?.cards.map(card => card.placeId);

  return (
    <Screen
      onRefresh={picks.retry}
      footer={
        ownPlaceIds?.length ? (
          <Button
            label="Start a vote with these"
            onPress={() =>
              navigation.navigate('NewVote', {
                groupId,
                ownPlaceIds,
                cuisines: [],
              })
            }
          />
        ) : undefined
      }
    >
      {groupPicker}
      <NearbyPicks
        title="For all of you"
        where={where}
        source={picks}
        isEmpty={ownPlaceIds?.length === 0}
        emptyHint="Right now, nowhere nearby suits you all and passes the filters of your last vote."
      >
        {({ cards, leftOut }) => (
          <>
            {leftOut === 0 ? (
              <Notice
                tone="success"
                icon="people"
                message="There’s something here for everyone."
              />
            ) : (
              <Notice
                icon="people"
                message={`These please all but ${leftOut} of you. A vote has room for more favourites.`}
              />
            )}
            {cards.map(card => (
              <PickCard key={card.placeId} card={card} />
            ))}
          </>
        )}
      </NearbyPicks>
    </Screen>
  );
}

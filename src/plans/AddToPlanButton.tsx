import { useState } from 'react';
import { planDayOf, type Vote } from '../../domain';
import { Button, Sheet, toast } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { DatesToFill } from './components/DatesToFill';
import { dateKeyOf } from './planDate';

/** Puts a vote's winner on one date of a plan, or starts a plan there. */
export function AddToPlanButton({
  vote,
  placeId,
}: {
  vote: Vote;
  placeId: string;
}) {
  const navigation = useAppNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const { groupId } = vote;
  const planned = planDayOf(vote.dinnerId);

  return (
    <>
      <Button
        grow
        variant="tinted"
        icon="calendar"
        label={planned ? 'See the plan' : 'Add to plan'}
        onPress={() =>
          planned
            ? navigation.navigate(
                'Plan',
                { groupId, ...planned },
                { pop: true },
              )
            : setChoosing(true)
        }
      />
      <Sheet
        title="Add to plan"
        visible={isChoosing}
        onClose={() => setChoosing(false)}
        footer={
          <Button
            icon="add"
            label="New plan at this place"
            onPress={() => {
              setChoosing(false);
              navigation.navigate('PlanEditor', { groupId, placeId });
            }}
          />
        }
      >
        <DatesToFill
          vote={vote}
          placeId={placeId}
          onAdded={date => {
            setChoosing(false);
            toast(`Added to ${date.plan.title}`, {
              action: {
                label: 'View',
                onPress: () => navigation.navigate('Plan', dateKeyOf(date)),
              },
            });
          }}
        />
      </Sheet>
    </>
  );
}

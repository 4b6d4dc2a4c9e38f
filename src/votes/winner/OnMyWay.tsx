import {
  type Dinner,
  type Group,
  type Vote,
  whoIsComing,
} from '../../../domain';
import { Appear, Button, Card, Notice } from '../../components';
import { useAction, useUserId } from '../../store';
import { PeopleLine } from '../components/PeopleLine';

interface Props {
  vote: Vote;
  group: Group;
  dinner: Dinner | null | undefined;
  isOver: boolean;
}

export function OnMyWay({
  vote: { groupId, dinnerId },
  group,
  dinner,
  isOver,
}: Props) {
  const announce = useAction('announceOnMyWay');
  const comingIds = dinner ? whoIsComing(dinner) : [];
  const amComing = comingIds.includes(useUserId());
  const coming = `${amComing || comingIds.length > 1 ? 'are' : 'is'} on the way`;
  return (
    <>
      {!isOver && !amComing && (
        <Button
          variant="tinted"
          icon="walk"
          label="On my way"
          onPress={() => announce.run({ groupId, dinnerId })}
        />
      )}
      {announce.problem && !amComing && (
        <Notice tone="error" message={announce.problem.message} />
      )}
      {comingIds.length > 0 && (
        <Appear>
          <Card padding="md" role="status">
            <PeopleLine
              group={group}
              userIds={comingIds}
              did={isOver ? 'went' : coming}
            />
          </Card>
        </Appear>
      )}
    </>
  );
}

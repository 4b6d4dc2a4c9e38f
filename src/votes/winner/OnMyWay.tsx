import type { ReactNode } from 'react';
import {
  whoIsComing,
  type Dinner,
  type Group,
  type Vote,
} from '../../../domain';
import { Appear, Button, Card, Notice, Row } from '../../components';
import { useAction, useUserId } from '../../store';
import { PeopleLine } from '../components/PeopleLine';

interface Props {
  vote: Vote;
  group: Group;
  dinner: Dinner | null | undefined;
  isOver: boolean;
  isOn: boolean;
  /** Shares the button's row. */
  children: ReactNode;
}

export function OnMyWay({
  vote: { groupId, dinnerId },
  group,
  dinner,
  isOver,
  isOn,
  children,
}: Props) {
  const announce = useAction('announceOnMyWay');
  const comingIds = dinner ? whoIsComing(dinner) : [];
  const amComing = comingIds.includes(useUserId());
  const coming = `${amComing || comingIds.length > 1 ? 'are' : 'is'} on the way`;
  return (
    <>
      <Row gap="md" align="stretch">
        {isOn && !isOver && !amComing && (
          <Button
            grow
            variant="tinted"
            icon="walk"
            label="On my way"
            onPress={() => announce.run({ groupId, dinnerId })}
          />
        )}
        {children}
      </Row>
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

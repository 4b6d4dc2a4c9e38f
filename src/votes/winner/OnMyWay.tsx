import type { ReactNode } from 'react';
import { whoIsComing, type Group, type Vote } from '../../../domain';
import { Appear, Button, Card, Notice, Row } from '../../components';
import { useAction, useUserId } from '../../store';
import { PeopleLine } from '../components/PeopleLine';
import type { Winner } from './useWinner';

interface Props {
  vote: Vote;
  group: Group;
  winner: Winner;
  /** Shares the button's row. */
  children: ReactNode;
}

export function OnMyWay({
  vote: { groupId, dinnerId },
  group,
  winner: { dinner, isOn, isPaying, isOver },
  children,
}: Props) {
  const announce = useAction('announceOnMyWay');
  const comingIds = dinner ? whoIsComing(dinner) : [];
  const amComing = comingIds.includes(useUserId());
  const coming = isPaying
    ? 'set off earlier'
    : `${amComing || comingIds.length > 1 ? 'are' : 'is'} on the way`;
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

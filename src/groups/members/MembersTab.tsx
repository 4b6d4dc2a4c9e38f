import { useState } from 'react';
import type { Group } from '../../../domain';
import { Button, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GroupPremiumCard } from '../../premium/GroupPremiumCard';
import { useMyOpenVotes } from '../../votes/overview';
import { LeaveDialog } from '../manage/LeaveDialog';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';

export function MembersTab({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const isReadyForFirstVote =
    useMyOpenVotes(group.id).data?.length === 0 &&
    group.recentWinners.length === 0 &&
    group.memberIds.length > 1;
  const [isLeaving, setLeaving] = useState(false);

  return (
    <Screen
      footer={
        isReadyForFirstVote && (
          <Button
            icon="restaurant"
            label="Start your first vote"
            onPress={() =>
              navigation.navigate('NewVote', { groupId: group.id })
            }
          />
        )
      }
    >
      <InviteCard group={group} />
      <MemberList group={group} />
      <GroupPremiumCard group={group} />
      <Button
        label="Leave group"
        variant="link"
        tone="error"
        icon="exit-outline"
        onPress={() => setLeaving(true)}
      />
      <LeaveDialog
        group={group}
        visible={isLeaving}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}

import { useState } from 'react';
import type { Group } from '../../../domain';
import { Button, Screen } from '../../components';
import { GroupPremiumCard } from '../../premium/GroupPremiumCard';
import { LeaveDialog } from '../manage/LeaveDialog';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';

export function MembersTab({ group }: { group: Group }) {
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Screen>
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

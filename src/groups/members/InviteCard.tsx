import { isGroupFull, MEMBER_LIMIT, type Group } from '../../../domain';
import { Card, EmptyState } from '../../components';
import { useHasPassed } from '../../time';
import { ExpiredInvite } from './ExpiredInvite';
import { OpenInvite } from './OpenInvite';

export function InviteCard({ group }: { group: Group }) {
  const Invite = useHasPassed(group.inviteExpires) ? ExpiredInvite : OpenInvite;
  return (
    <Card>
      {isGroupFull(group) ? (
        <EmptyState
          compact
          dish="party"
          title="Every seat is taken"
          hint={`A group holds ${MEMBER_LIMIT} people. The invite comes back when someone leaves.`}
        />
      ) : (
        <Invite group={group} />
      )}
    </Card>
  );
}

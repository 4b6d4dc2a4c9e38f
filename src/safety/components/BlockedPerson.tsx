import type { Block } from '../../../domain';
import { unblockPerson } from '../../api/safety';
import { Avatar, Button, ListRow, toast } from '../../components';
import { useRequest, useUserId } from '../../store';

export function BlockedPerson({
  block: { blockedId, name },
}: {
  block: Block;
}) {
  const userId = useUserId();
  const { run } = useRequest(unblockPerson);

  async function unblock() {
    const { problem } = await run(userId, blockedId);
    toast(problem?.message ?? `${name} is unblocked`, {
      tone: problem ? 'error' : 'success',
    });
  }

  return (
    <ListRow
      title={name}
      leading={<Avatar id={blockedId} name={name} />}
      accessory={
        <Button
          small
          variant="tinted"
          label="Unblock"
          spokenLabel={`Unblock ${name}`}
          onPress={unblock}
        />
      }
    />
  );
}

import { Button, Dialog } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface Props {
  groupId: string;
  visible: boolean;
  onGoAhead(): void;
  onClose(): void;
}

export function AloneDialog({ groupId, visible, onGoAhead, onClose }: Props) {
  const navigation = useAppNavigation();

  function invite() {
    onClose();
    navigation.push('Group', { groupId, tab: 'members' });
  }

  return (
    <Dialog
      visible={visible}
      dish="wave"
      title="It’s just you so far"
      message="Your ballot would close the vote before anyone else has joined. Invite them first, and your answers will wait here."
      confirmLabel="Invite friends"
      onConfirm={invite}
      onClose={onClose}
    >
      <Button variant="link" label="Decide on my own" onPress={onGoAhead} />
    </Dialog>
  );
}

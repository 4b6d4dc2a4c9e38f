import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Group } from '../../../domain';
import { IconButton, MenuSheet, type MenuAction } from '../../components';
import { useMuteActions } from '../../notifications/useMuteActions';
import { useAction, useUserId } from '../../store';
import { spacing } from '../../theme';
import { GroupNameSheet } from '../components/GroupNameSheet';
import { DeleteDialog } from './DeleteDialog';
import { LeaveDialog } from './LeaveDialog';

/** The header's button, and everything that it opens. */
export function GroupMenu({ group }: { group: Group }) {
  const isOwner = useUserId() === group.ownerId;
  const renaming = useAction('renameGroup');
  const muting = useMuteActions(group);
  const [open, setOpen] = useState<'menu' | 'rename' | 'leave' | 'delete'>();
  const close = () => setOpen(undefined);

  const rename: MenuAction = {
    label: 'Rename group',
    icon: 'pencil',
    onPress: () => setOpen('rename'),
  };
  const leave: MenuAction = {
    label: 'Leave group',
    icon: 'exit-outline',
    onPress: () => setOpen('leave'),
  };
  const erase: MenuAction = {
    label: 'Delete group',
    icon: 'trash-outline',
    destructive: true,
    onPress: () => setOpen('delete'),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Group options"
        onPress={() => setOpen('menu')}
        style={styles.button}
      />
      <MenuSheet
        visible={open === 'menu'}
        title={group.name}
        actions={
          isOwner ? [rename, ...muting, leave, erase] : [...muting, leave]
        }
        onClose={close}
      />
      <GroupNameSheet
        visible={open === 'rename'}
        title="Rename group"
        saveLabel="Save"
        name={group.name}
        onSave={async name =>
          (await renaming.run({ groupId: group.id, name })).problem
        }
        onClose={close}
      />
      <LeaveDialog group={group} visible={open === 'leave'} onClose={close} />
      <DeleteDialog group={group} visible={open === 'delete'} onClose={close} />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.sm } });

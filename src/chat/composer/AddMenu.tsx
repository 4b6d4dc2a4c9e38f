import { useState } from 'react';
import type { Group } from '../../../domain';
import { useNewSplit } from '../../bills/useNewSplit';
import { IconButton, MenuSheet, type MenuAction } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNewPoll } from '../../polls/useNewPoll';

export function AddMenu({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const newPoll = useNewPoll(group);
  const newSplit = useNewSplit(group);
  const [isOpen, setOpen] = useState(false);

  const actions: MenuAction[] = [
    {
      label: 'Start a poll',
      hint: 'Ask the group anything',
      icon: 'stats-chart',
      onPress: newPoll,
    },
    {
      label: 'Split a bill',
      hint: 'Work out who owes what',
      icon: 'receipt',
      onPress: () => newSplit(),
    },
    {
      label: 'Plan a dinner',
      hint: 'Set a date, or make it a habit',
      icon: 'calendar',
      onPress: () => navigation.navigate('PlanEditor', { groupId: group.id }),
    },
  ];

  return (
    <>
      <IconButton
        icon="add"
        variant="tinted"
        label="Add a poll, bill or plan"
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        title="Add to the chat"
        actions={actions}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

import { compact } from 'es-toolkit';
import { useState } from 'react';
import { canDeletePlan, hasBegun, type Group } from '../../../domain';
import { IconButton, MenuSheet, type MenuAction } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNow, useUserId } from '../../store';
import type { PlanDate } from '../planDate';
import { DeletePlanDialog } from './DeletePlanDialog';
import { SkipDialog } from './SkipDialog';

/** The header's button, and everything that it opens. */
export function PlanMenu({ group, date }: { group: Group; date: PlanDate }) {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const now = useNow();
  const [open, setOpen] = useState<'menu' | 'skip' | 'delete'>();
  const close = () => setOpen(undefined);
  const { plan, dinner } = date;
  const isSeries = plan.repeat !== 'none';
  const canEdit = plan.authorId === userId && plan.nextAt !== null;
  const canSkip =
    canEdit && isSeries && !dinner.isSkipped && !hasBegun(dinner, now);

  if (!canDeletePlan(plan, group, userId)) {
    return null;
  }

  const actions = compact<MenuAction | false>([
    canEdit && {
      label: 'Edit plan',
      icon: 'pencil',
      onPress: () =>
        navigation.navigate('PlanEditor', {
          groupId: group.id,
          eventId: plan.id,
          isEditing: true,
          // A single dinner that moves takes its vote's winner along.
          placeId: (!isSeries && dinner.placeId) || undefined,
        }),
    },
    canSkip && {
      label: 'Skip this date',
      icon: 'play-skip-forward',
      onPress: () => setOpen('skip'),
    },
    {
      label: 'Delete plan',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => setOpen('delete'),
    },
  ]);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="white"
        label="Plan options"
        onPress={() => setOpen('menu')}
      />
      <MenuSheet
        visible={open === 'menu'}
        title={plan.title}
        actions={actions}
        onClose={close}
      />
      <SkipDialog date={date} visible={open === 'skip'} onClose={close} />
      <DeletePlanDialog
        plan={plan}
        visible={open === 'delete'}
        onClose={close}
      />
    </>
  );
}

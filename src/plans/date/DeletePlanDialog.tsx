import type { Plan } from '../../../domain';
import { RequestDialog, toast } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAction } from '../../store';
import { useCalendarCopy } from '../calendar/useCalendarCopy';

type Props = { plan: Plan; visible: boolean; onClose(): void };

export function DeletePlanDialog({ plan, ...dialog }: Props) {
  const navigation = useAppNavigation();
  const deleting = useAction('deletePlan');
  const key = { groupId: plan.groupId, eventId: plan.id };
  const { isAdded } = useCalendarCopy(key, plan);

  function leave() {
    // With a copy in the calendar the screen stays, and offers to remove that too.
    if (!isAdded && navigation.isFocused()) {
      toast('Plan deleted');
      navigation.goBack();
    }
  }

  return (
    <RequestDialog
      {...dialog}
      destructive
      icon="trash-outline"
      title={`Delete ${plan.title}?`}
      message={
        plan.repeat === 'none'
          ? 'It goes for everyone, with any vote that’s running for it.'
          : 'Every coming date goes for everyone, with any vote that’s running. Past dinners stay in Memory.'
      }
      confirmLabel="Delete for everyone"
      request={() => deleting.run(key)}
      onDone={leave}
    />
  );
}

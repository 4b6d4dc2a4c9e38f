import { CommonActions } from '@react-navigation/native';
import { setSkipped } from '../../api/plans';
import { RequestDialog } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNow, useRequest } from '../../store';
import type { PlanDate } from '../planDate';
import { dateWords } from '../planWords';
import { useDateVote } from '../useDateVote';

type Props = { date: PlanDate; visible: boolean; onClose(): void };

export function SkipDialog({ date: { plan, day, dinner }, ...dialog }: Props) {
  const navigation = useAppNavigation();
  const now = useNow();
  const vote = useDateVote(dinner);
  const skipping = useRequest(setSkipped);

  function skip() {
    // A screen that shows the plan's next date would otherwise jump to the one after.
    navigation.dispatch(CommonActions.setParams({ day }));
    return skipping.run(plan, day, true);
  }

  return (
    <RequestDialog
      {...dialog}
      icon="play-skip-forward"
      title={`Skip ${dateWords(dinner.mealAt, now)}?`}
      message={
        vote
          ? 'It’s off for everyone, and its vote ends with no winner. The other dates stay.'
          : 'It’s off for everyone until you bring it back. The other dates stay.'
      }
      confirmLabel="Skip it"
      request={skip}
    />
  );
}

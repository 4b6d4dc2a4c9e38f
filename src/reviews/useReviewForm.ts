import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { verdictSchema, type Verdict } from '../../domain';
import { saveReview } from '../api/reviews';
import { toast } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { useRequest, useUserId } from '../store';

export type ReviewStart = {
  placeId: string;
  earlier: Verdict | null;
  stars?: number;
};

export function useReviewForm({ placeId, earlier, stars }: ReviewStart) {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const saving = useRequest(saveReview);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(verdictSchema),
    defaultValues: {
      stars: stars ?? earlier?.stars ?? 0,
      text: earlier?.text ?? '',
    },
  });
  const guard = useLeaveGuard(formState.isDirty || stars !== undefined);

  return {
    control,
    problem: saving.problem,
    leaveDialog: guard.dialog,
    save: handleSubmit(async verdict => {
      if (!(await saving.run({ userId, placeId }, verdict)).problem) {
        guard.leave(navigation.goBack);
        toast(earlier ? 'Review saved' : 'Review posted. Thank you!');
      }
    }),
  };
}

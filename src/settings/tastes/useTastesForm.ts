import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { tastesSchema, type Tastes } from '../../../domain';
import { saveTastes } from '../../api/accounts';
import { toast } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useRequest, useUserId } from '../../store';

export function useTastesForm(saved: Tastes) {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const saving = useRequest(saveTastes);
  const form = useForm({
    resolver: zodResolver(tastesSchema),
    // Untouched lists follow the server, so that Save cannot undo an allergy added on another phone.
    values: saved,
    resetOptions: { keepDirty: true, keepDirtyValues: true },
  });

  const guard = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit(async tastes => {
    const { problem } = await saving.run(userId, tastes);
    if (!problem) {
      toast('Saved for your next vote');
      guard.leave(navigation.goBack);
    }
  });

  return {
    form,
    save: () => save(),
    problem: saving.problem,
    leaveDialog: guard.dialog,
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { type Tastes, tastesSchema } from '../../../domain';
import { saveTastes } from '../../api/accounts';
import { toast } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRequest, useUserId } from '../../store';

export function useTastesForm(saved: Tastes) {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const saving = useRequest(saveTastes);
  const isSaved = useRef(false);
  const [heldExit, holdExit] = useState<NavigationAction>();
  const form = useForm({
    resolver: zodResolver(tastesSchema),
    // Untouched lists follow the server, so that Save cannot undo an allergy added on another phone.
    values: saved,
    resetOptions: { keepDirty: true, keepDirtyValues: true },
  });

  usePreventRemove(form.formState.isDirty, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : holdExit(action),
  );

  const save = form.handleSubmit(async tastes => {
    const { problem } = await saving.run(userId, tastes);
    if (!problem) {
      isSaved.current = true;
      toast('Saved for your next vote');
      navigation.goBack();
    }
  });

  return {
    form,
    save: () => save(),
    problem: saving.problem,
    isAskingToLeave: heldExit !== undefined,
    stay: () => holdExit(undefined),
    leave: () => heldExit && navigation.dispatch(heldExit),
  };
}

import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import { saveIntroduction } from '../../api/accounts';
import { useAppDispatch, useRequest, useUserId } from '../../store';
import { accountReadied } from '../state';
import {
  steps,
  type Introduction,
  type StepName,
  type StepRoutes,
} from './introduction';

export function useStep(step: StepName) {
  const navigation = useNavigation<NavigationProp<StepRoutes>>();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const form = useFormContext<Introduction>();
  const saving = useRequest(saveIntroduction);
  const number = steps.indexOf(step) + 1;
  const next = steps[number];

  const finish = form.handleSubmit(async introduction => {
    const { problem } = await saving.run(userId, introduction);
    if (!problem) {
      dispatch(accountReadied());
    }
  });

  async function goOn() {
    if (!next) {
      await finish();
    } else if (await form.trigger('displayName', { shouldFocus: true })) {
      navigation.navigate(next);
    }
  }

  return { number, isLast: !next, problem: saving.problem, goOn };
}

import {
  useNavigation,
  useNavigationState,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import { saveIntroduction } from '../../api/accounts';
import { useAppDispatch, useRequest, useUserId } from '../../store';
import { accountReadied } from '../state';
import type { Introduction } from './introduction';

export function useStep() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const steps = useNavigationState(state => state.routeNames);
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const form = useFormContext<Introduction>();
  const saving = useRequest(saveIntroduction);
  const number = steps.indexOf(useRoute().name) + 1;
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

  return { number, count: steps.length, problem: saving.problem, goOn };
}

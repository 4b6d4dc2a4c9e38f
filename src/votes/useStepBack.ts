import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../navigation/useAppNavigation';

const WAYS_BACK = ['GO_BACK', 'POP'];

/** While a screen shows a later step, going back returns to the one before. A link or a notification still leaves. */
export function useStepBack(isOnLaterStep: boolean, stepBack: () => void) {
  const navigation = useAppNavigation();
  usePreventRemove(isOnLaterStep, ({ data: { action } }) =>
    WAYS_BACK.includes(action.type) ? stepBack() : navigation.dispatch(action),
  );
}

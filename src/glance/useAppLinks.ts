import { StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { readAppLink } from '../../domain';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useLinkedScreen } from '../navigation/useLinkedScreen';

/** Opens the screen that a widget or a notification links to, also when the link started the app. */
export function useAppLinks() {
  const navigation = useAppNavigation();
  useLinkedScreen(readAppLink, ({ name, params }) => {
    const shown = navigation.getState().routes.at(-1);
    if (shown?.name !== name || !isEqual(shown.params, params)) {
      navigation.dispatch(StackActions.push(name, params));
    }
  });
}

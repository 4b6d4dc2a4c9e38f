import { StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { type Destination, readAppLink } from '../../domain';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useIncomingLink } from '../store';

/** Opens the screen that a widget or a notification links to, also when the link started the app. */
export function useAppLinks() {
  const navigation = useAppNavigation();
  const [destination, setDestination] = useState<Destination>();
  useIncomingLink(readAppLink, setDestination);

  // One render later, because a stack that is still mounting writes its first state over any move.
  useEffect(() => {
    if (destination) {
      const { name, params } = destination;
      const shown = navigation.getState().routes.at(-1);
      if (shown?.name !== name || !isEqual(shown.params, params)) {
        navigation.dispatch(StackActions.push(name, params));
      }
      setDestination(undefined);
    }
  }, [destination, navigation]);
}

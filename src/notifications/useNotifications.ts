import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { leadsTo } from '../../domain';
import { useServices } from '../context/ServicesContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppSelector, useUserId } from '../store';
import type { AppStore } from '../store/createStore';
import { permissionRead } from './state';
import { tendNotifications } from './tendNotifications';

const useAppStore = useStore.withTypes<AppStore>();

/** Runs notifications while they are permitted. Until then it listens to nothing. */
export function useNotifications() {
  const store = useAppStore();
  const services = useServices();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const isPermitted = useAppSelector(
    state => state.pushPermission === 'granted',
  );

  useEffect(() => {
    const check = async () =>
      store.dispatch(permissionRead(await services.push.readPermission()));
    check();
    // They may be back from the phone's Settings.
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [services, store]);

  useEffect(() => {
    const isLookingAt = (link: string) =>
      AppState.currentState === 'active' &&
      leadsTo(link, navigation.getState().routes.at(-1));
    return isPermitted
      ? tendNotifications(store, services, userId, isLookingAt)
      : undefined;
  }, [isPermitted, navigation, services, store, userId]);
}

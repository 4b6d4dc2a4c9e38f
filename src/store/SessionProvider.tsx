import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { tendSurfaces } from '../glance/tendSurfaces';
import { copyDraftsToServer } from '../votes/ballot/copyDrafts';
import { followSignIn } from './followSignIn';
import type { Session } from './openSession';

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [session, setSession] = useState<Session>();

  useEffect(() => followSignIn(services, setSession), [services]);

  // However the last sign-in ended, its notifications and reminders go with it.
  useEffect(() => {
    if (session && !session.store.getState().registration.signIn) {
      services.tray.clear().catch(console.warn);
    }
  }, [services, session]);

  useEffect(
    () => session && tendSurfaces(session.store, services),
    [services, session],
  );

  useEffect(() => {
    // A Yes on a widget or a notification starts the app in the background, with no change to hear.
    let wasAway = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        wasAway = true;
        session?.save();
        session?.store.dispatch(copyDraftsToServer());
      } else if (state === 'active' && wasAway) {
        wasAway = false;
        session?.catchUp();
      }
    });
    return () => subscription.remove();
  }, [session]);

  return (
    session && (
      <Provider key={session.userId} store={session.store}>
        {children}
      </Provider>
    )
  );
}

import { noop } from 'es-toolkit';
import { onSignInChange } from '../api/network';
import type { Services } from '../services';
import { linkArrived } from './device';
import { openSession, type Session } from './openSession';

const LAST_USER_KEY = 'device/lastUserId';

/** Keeps a session open for whoever is signed in, and hands it the links that open the app. Returns how to stop. */
export function followSignIn(
  services: Services,
  onSession: (session: Session | undefined) => void,
) {
  const { backend, links, storage } = services;

  async function open(userId: string | null) {
    const session = await openSession(services, userId);
    onSession(session);
    return session;
  }

  // Firebase asks its server before it names the user. The phone's own note lets Home draw first.
  let current = storage.getItem(LAST_USER_KEY).then(open);

  /** The note changes last, so a wipe that is cut short is done again at the next start. */
  async function forget(session: Session, nextUserId: string | null) {
    await session.wipe();
    await (nextUserId
      ? storage.setItem(LAST_USER_KEY, nextUserId)
      : storage.removeItem(LAST_USER_KEY));
  }

  async function switchTo(userId: string | null, session: Session) {
    if (userId === session.userId) {
      return session;
    }
    onSession(undefined);
    await session.close();
    // Storage that is full must not leave the phone with no session.
    await forget(session, userId).catch(noop);
    return open(userId);
  }

  async function receive(url: string | null) {
    if (url) {
      (await current).store.dispatch(linkArrived(url));
    }
  }

  links.initial().then(receive);
  const stops = [
    links.subscribe(receive),
    onSignInChange(backend, userId => {
      current = current.then(session => switchTo(userId, session));
    }),
  ];
  return () => {
    stops.forEach(stop => stop());
    current.then(session => session.close());
  };
}

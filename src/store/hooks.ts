import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MINUTE } from '../../domain';
import type { AppDispatch, RootState } from './createStore';
import { linkHandled } from './device';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useIsOnline = () =>
  useAppSelector(state => state.session.isOnline);

export function selectUserId({ session }: RootState) {
  if (!session.userId) {
    throw new Error('Only signed-in screens have a user.');
  }
  return session.userId;
}

export const useUserId = () => useAppSelector(selectUserId);

/** The server's time, read again at every `tick`. */
export function useNow(tick = MINUTE) {
  const offset = useAppSelector(state => state.device.clockOffset);
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks(ticks => ticks + 1), tick);
    return () => clearInterval(timer);
  }, [tick]);
  return Date.now() + offset;
}

/** Acts once on each link that `read` makes something of, including one that arrived before this was mounted. */
export function useIncomingLink<Meaning>(
  read: (url: string) => Meaning | undefined,
  onLink: (meaning: Meaning) => void,
) {
  const dispatch = useAppDispatch();
  const url = useAppSelector(state =>
    state.device.links.find(link => read(link) !== undefined),
  );
  const handle = useEffectEvent((link: string) => {
    dispatch(linkHandled(link));
    onLink(read(link) as Meaning);
  });
  useEffect(() => {
    if (url) {
      handle(url);
    }
  }, [url]);
}

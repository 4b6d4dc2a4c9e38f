import { useCallback } from 'react';
import { DAY } from '../../domain';
import { serverNow, useAppDispatch, useAppSelector } from '../store';
import { momentSeen } from './seenMoments';

/** Something to play once, and only while it is news. */
export function useMoment(name: string, happenedAt: number) {
  const dispatch = useAppDispatch();
  return {
    isNew: useAppSelector(
      state =>
        serverNow(state) < happenedAt + DAY &&
        !state.seenMoments.names.includes(name),
    ),
    markSeen: useCallback(() => {
      dispatch(momentSeen(name));
    }, [dispatch, name]),
  };
}

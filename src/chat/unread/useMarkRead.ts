import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import type { Message } from '../../../domain';
import { readMarkFeed, saveReadMark } from '../../api/chat';
import {
  selectFeed,
  selectUserId,
  useAppDispatch,
  useUserId,
  type AppThunk,
} from '../../store';
import { chatRead } from './readMarks';

const shareReadMark =
  (groupId: string): AppThunk =>
  (_dispatch, getState, { backend }) => {
    const state = getState();
    const userId = selectUserId(state);
    const readUpTo = state.readMarks.readUpTo[groupId] ?? 0;
    const shared = selectFeed(state, readMarkFeed(userId, groupId));
    if (readUpTo > (shared?.readUpTo ?? 0)) {
      // The rules refuse it when another of my phones has read further.
      saveReadMark(backend, userId, { id: groupId, readUpTo }).catch(noop);
    }
  };

/** Marks the messages read while their screen is in front, and tells my other phones on leaving it. */
export function useMarkRead(groupId: string, newestFirst: Message[] = []) {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  // My own messages are passed over: their time may still be this phone's guess.
  const upTo = newestFirst.find(
    ({ kind, senderId }) => kind !== 'text' || senderId !== userId,
  )?.createdAt;

  useFocusEffect(
    useCallback(() => {
      if (upTo) {
        dispatch(chatRead({ groupId, upTo }));
      }
    }, [dispatch, groupId, upTo]),
  );
  useFocusEffect(
    useCallback(
      () => () => dispatch(shareReadMark(groupId)),
      [dispatch, groupId],
    ),
  );
}

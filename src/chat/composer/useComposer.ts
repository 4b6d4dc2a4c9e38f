import { useState } from 'react';
import { MESSAGE_LIMIT, messageBodySchema } from '../../../domain';
import { useAppDispatch, useAppSelector } from '../../store';
import { draftTyped } from './chatDrafts';
import { queueMessage } from './queueMessage';

export function useComposer(groupId: string, onSent: () => void) {
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => state.chatDrafts.byGroup[groupId] ?? '');
  const [wasRefused, setRefused] = useState(false);
  const { data: body, error } = messageBodySchema.safeParse(text);
  const { length } = text.trim();
  const showsError = wasRefused || length > MESSAGE_LIMIT;

  return {
    text,
    length,
    error: showsError ? error?.issues[0]?.message : undefined,
    type(typed: string) {
      setRefused(false);
      dispatch(draftTyped({ groupId, text: typed }));
    },
    send() {
      setRefused(!body);
      if (body) {
        dispatch(queueMessage(groupId, body));
        onSent();
      }
    },
  };
}

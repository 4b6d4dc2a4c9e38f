import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '../../store/createStore';
import { serverNow } from '../../store/device';
import { parcelQueued } from '../../store/outbox/outboxSlice';

/** The id is made here, once, and names both the parcel and the message. */
export const queueMessage =
  (groupId: string, body: string): AppThunk =>
  (dispatch, getState) => {
    const id = nanoid();
    dispatch(
      parcelQueued({
        id,
        parcel: {
          kind: 'message',
          groupId,
          messageId: id,
          body,
          writtenAt: serverNow(getState()),
        },
      }),
    );
  };

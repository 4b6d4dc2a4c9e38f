import { statePart } from '../store/statePart';
import { chatDraftsSchema, chatDraftsSlice } from './composer/chatDrafts';
import { justSentSchema, justSentSlice } from './messages/justSent';
import { readMarksSchema, readMarksSlice } from './unread/readMarks';

export const chatState = {
  chatDrafts: statePart(chatDraftsSlice, {
    per: 'account',
    schema: chatDraftsSchema,
  }),
  justSent: statePart(justSentSlice, {
    per: 'account',
    schema: justSentSchema,
  }),
  readMarks: statePart(readMarksSlice, {
    per: 'account',
    schema: readMarksSchema,
  }),
};

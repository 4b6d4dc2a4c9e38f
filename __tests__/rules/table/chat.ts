import { MEMBERS, type Rows } from '../testing/row';

export const rows: Rows = {
  messages: {
    path: () => 'groups/g/messages/m',
    record: senderId => ({
      senderId,
      kind: 'system',
      news: { type: 'joined' },
    }),
    get: MEMBERS,
    list: MEMBERS,
  },
};

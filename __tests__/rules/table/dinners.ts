import { MEMBERS, type Rows } from '../testing/row';

export const rows: Rows = {
  dinners: {
    path: () => 'groups/g/dinners/d',
    record: () => ({ placeId: 'a', onTheWay: {} }),
    get: MEMBERS,
    list: MEMBERS,
  },
};

import fc from 'fast-check';
import { avatarColorOf } from './avatarColorOf';

const groups = fc.uniqueArray(fc.string(), { minLength: 1, maxLength: 8 });
const colorsOf = ids => ids.map(id => avatarColorOf(id, ids));

test('no two faces share a colour in a group of up to eight', () => {
  fc.assert(
    fc.property(groups, ids => {
      expect(new Set(colorsOf(ids)).size).toBe(ids.length);
    }),
    { seed: 1 },
  );
});

test('a newcomer changes nobody’s colour', () => {
  fc.assert(
    fc.property(groups, ids => {
      expect(colorsOf(ids).slice(0, -1)).toEqual(colorsOf(ids.slice(0, -1)));
    }),
    { seed: 1 },
  );
});

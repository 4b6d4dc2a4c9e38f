import fc from 'fast-check';
import { signInPath } from '../accounts';
import { drawInviteCode, readInviteCode, readInviteLink } from './inviteCode';
import { inviteAppLink, inviteLink, inviteMessage } from './invites';

const origin = 'https://tallyfork.example';
const seeded = { seed: 7 };
const anyCode = fc
  .gen()
  .map(draw => drawInviteCode(limit => draw(fc.nat, limit - 1)));

test.each([
  'K7M4QX',
  'k7m4qx',
  '  k7m 4qx\n',
  'K7M-4QX',
  'k7m – 4qx',
  'K 7 M 4 Q X',
  'Ｋ７Ｍ－４ｑｘ',
  'K7M\u00a04QX\u200b',
  '“K7M4QX”.',
  'https://tallyfork.example/j/K7M4QX',
  'tallyfork.example/j/k7m4qx/?from=BC34DF',
  'tallyfork://join/K7M4QX',
  'Dinner Friday? The code is k7m4qx, please hurry',
  'Code: K7M-4QX (that’s K7M4QX)',
  'Rhythm section, ring 234567 or use K7M4QX',
])('%j holds the code K7M4QX', text => {
  expect(readInviteCode(text)).toBe('K7M4QX');
});

test.each([
  '',
  'K7M4Q',
  'K7M4QXB',
  'dinner',
  'join us',
  'Join “Supper Squad” on Tallyfork, please',
  'Join TEAM42 for brunch',
  'Either K7M4QX or BC34DF',
  'https://tallyfork.example/j/K7M4Q',
  'https://tallyfork.example/j/K7M4QXB',
])('%j holds no code', text => {
  expect(readInviteCode(text)).toBeUndefined();
});

test('a code has six characters, mixes letters and digits, and has no look-alikes', () => {
  fc.assert(
    fc.property(anyCode, code => {
      expect(code).toMatch(/^(?=.*\d)(?=.*[A-Z])[A-Z\d]{6}$/);
      expect(code).not.toMatch(/[0O1IL]/);
    }),
    seeded,
  );
});

test('every form of an invite reads back as its code, whatever the group is called', () => {
  const anyName = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    fc.constantFrom('Supper', 'BC34DF', 'code is BC34DF', 'x.example/j/BC34DF'),
  );
  fc.assert(
    fc.property(anyCode, anyName, (inviteCode, name) => {
      const forms = [
        inviteCode.toLowerCase(),
        inviteLink(origin, inviteCode),
        inviteAppLink(inviteCode),
        inviteMessage(origin, { name, inviteCode }),
      ];
      expect(forms.map(readInviteCode)).toEqual(forms.map(() => inviteCode));
    }),
    seeded,
  );
});

test('a sign-in link is never an invite', () => {
  expect(readInviteLink(origin + signInPath('j-K7M4QX-abc'))).toBeUndefined();
});

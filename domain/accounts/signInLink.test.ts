import { emailSchema, readSignInToken, signInPath } from './signInLink';

test.each([
  'maya@example.com',
  '  Maya@Example.COM\n',
  '\u00a0maya@example.com\u200b',
  '\u202amaya@example.com\u202c',
  'ｍａｙａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
])('%j is the same address as the clean one', typed => {
  expect(emailSchema.parse(typed)).toBe('maya@example.com');
});

test.each(["o'neil+food@mail.example.co.uk", 'a@example.xn--p1ai'])(
  'an unusual address such as %s is kept as it is',
  email => expect(emailSchema.parse(email)).toBe(email),
);

test.each([
  'maya',
  'maya@example',
  'ma ya@example.com',
  'maya@example.com, jonas@example.com',
  'maya@example.com\nBcc: jonas@example.com',
  '<b>@example.com',
  `${'m'.repeat(250)}@example.com`,
])('%j is not one address, and the message says so', typed => {
  expect(emailSchema.safeParse(typed).error.issues[0].message).toBe(
    'That doesn’t look like an email address',
  );
});

test('a blank address is asked for', () => {
  expect(emailSchema.safeParse(' ').error.issues[0].message).toBe(
    'Enter your email address',
  );
});

test.each([
  `https://tallyfork.example${signInPath('a-B_9')}`,
  'https://tallyfork.example/s/a-B_9/?utm_source=mail',
  'tallyfork://s/a-B_9',
])('%s carries its token', url => {
  expect(readSignInToken(url)).toBe('a-B_9');
});

test('an invite is not a sign-in link', () => {
  expect(readSignInToken('https://tallyfork.example/j/K7M4QX')).toBeUndefined();
});

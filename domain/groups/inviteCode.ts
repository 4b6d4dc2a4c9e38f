export const INVITE_CODE_LENGTH = 6;

// No 0, O, 1, I or L, which look alike, and no vowels, so a code spells nothing.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';

const IN_LINK = /(?:\/J|TALLYFORK:\/\/JOIN)\/([A-Z\d]{6})(?![A-Z\d])/g;
const IN_SENTENCE = new RegExp(
  `\\b[${ALPHABET}]{3}[ -]?[${ALPHABET}]{3}\\b`,
  'g',
);
// A mistyped code is still a code, for the server to refuse. Letters with I, L or O and no digit are words.
const ALONE = /^(?:(?=.*\d)[A-Z\d]{6}|[A-HJKMNP-Z]{6})$/;

/** Every code has both, which tells it from a word or a number in a sentence. */
const mixesLettersAndDigits = (code: string) =>
  /\d/.test(code) && /[A-Z]/.test(code);

const plain = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .toUpperCase();

/** The letters and digits of what was typed, as the code boxes show them. */
export const codeCharacters = (text: string) =>
  plain(text).replace(/[^A-Z\d]/g, '');

export function drawInviteCode(randomBelow: (limit: number) => number): string {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    ALPHABET.charAt(randomBelow(ALPHABET.length)),
  ).join('');
  return mixesLettersAndDigits(code) ? code : drawInviteCode(randomBelow);
}

/** The last link counts: a shared message ends with its own, and the group's name could imitate one. */
export const readInviteLink = (text: string) =>
  [...plain(text).matchAll(IN_LINK)].at(-1)?.[1];

const codeAlone = (text: string) =>
  plain(text)
    .replace(/[\s\-_.,!"'“”‘’]/g, '')
    .match(ALONE)?.[0];

function codeInSentence(text: string) {
  const codes = new Set(
    plain(text)
      .match(IN_SENTENCE)
      ?.map(codeCharacters)
      .filter(mixesLettersAndDigits),
  );
  return codes.size === 1 ? [...codes][0] : undefined;
}

/** The code in whatever was typed, pasted or scanned: the code itself, a link or a whole message. */
export const readInviteCode = (text: string) =>
  readInviteLink(text) ?? codeAlone(text) ?? codeInSentence(text);

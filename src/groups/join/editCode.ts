import {
  codeCharacters,
  INVITE_CODE_LENGTH,
  readInviteCode,
} from '../../../domain';

/** What the boxes hold once their text becomes `text`. Undefined for a paste with no code in it. */
export function editCode(code: string, text: string) {
  const added = text.startsWith(code) ? text.slice(code.length) : text;
  const characters = readInviteCode(added) ?? codeCharacters(text);
  if (characters.length <= INVITE_CODE_LENGTH) {
    return characters;
  }
  return added.length === 1 ? code : undefined;
}

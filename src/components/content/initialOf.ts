// Hermes has no Intl.Segmenter, so these match one whole visible character.
const LETTER = /[\p{L}\p{N}]\p{M}*/u;
const SYMBOL =
  /\p{Regional_Indicator}{2}|\S(?:\p{M}|\p{Emoji_Modifier}|\u200D\S)*/u;

/** A name's first letter, or its first emoji when it has no letters. */
export function initialOf(name: string): string {
  const [initial] = LETTER.exec(name) ?? SYMBOL.exec(name) ?? ['?'];
  return initial.toUpperCase();
}

/** The zeros of Arabic, Persian, Devanagari, Bengali and Thai. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function westernDigit(digit: string) {
  const point = digit.charCodeAt(0);
  const zero = ZEROS.find(start => point >= start && point < start + 10);
  return zero === undefined ? digit : String(point - zero);
}

/** Brings every keyboard's digits, marks, dashes and spaces down to the plain ones. */
export const plainCharacters = (text: string) =>
  text
    // Normalising would turn the raised cents of "12⁵⁰" into 1250.
    .replace(/\p{No}/gu, '?')
    .replace(/[’‘ʼ´`′\u066c]/g, "'")
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, westernDigit)
    .replace(/[。\u066b]/g, '.')
    .replace(/[、\u060c]/g, ',')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();

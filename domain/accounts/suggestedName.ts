import { DISPLAY_NAME_LENGTH } from './records';

const HALF_A_CHARACTER = /[\uD800-\uDBFF]$/;

/** The first name on offer from a provider, cut to fit. With none it is blank, and onboarding asks. */
export const suggestedName = (offers: (string | undefined)[]) =>
  (offers.find(offer => offer?.trim()) ?? '')
    .trim()
    .replace(/\s+/g, ' ')
    .slice(0, DISPLAY_NAME_LENGTH)
    .replace(HALF_A_CHARACTER, '')
    .trimEnd();

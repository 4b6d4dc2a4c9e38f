const PRIME = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The same choice for the same seed on every phone; an empty seed takes the first. */
export function pickBySeed<T>(choices: readonly [T, ...T[]], seed: string): T {
  const hash = [...seed].reduce(
    (sum, character) => ((sum + character.charCodeAt(0)) * MULTIPLIER) % PRIME,
    0,
  );
  return choices[hash % choices.length] ?? choices[0];
}

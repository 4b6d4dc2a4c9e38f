import { deburr, lowerCase, uniq, words } from 'es-toolkit';
import { cuisinesOf, typesOfCuisine, type Cuisine } from '../places/cuisines';

/** The id of the vote or plan that a poll leads to, so that a second tap finds what the first made. */
export const followUpIdOf = (pollId: string) => `poll-${pollId}`;

const NEGATIONS = ['no', 'not', 'but', 'except', 'without'];
/** Longest first, so that "Latin American" is not also American. */
const PHRASE_LENGTHS = [3, 2, 1];

const cuisinesCalled = (phrase: string) =>
  cuisinesOf({
    types: [phrase, phrase.replace(/s$/, '')].flatMap(name =>
      typesOfCuisine(name),
    ),
  });

function cuisinesAmong(said: string[]): Cuisine[] {
  if (said.length === 0) {
    return [];
  }
  for (const length of PHRASE_LENGTHS) {
    const named = cuisinesCalled(said.slice(0, length).join(' '));
    if (named.length > 0) {
      return [...named, ...cuisinesAmong(said.slice(length))];
    }
  }
  return cuisinesAmong(said.slice(1));
}

/** "Tacos!" names Mexican. "Anything but tacos" names nothing. */
export function cuisinesNamedIn(option: string) {
  const said = words(lowerCase(deburr(option.toLowerCase())));
  return said.some(word => NEGATIONS.includes(word))
    ? []
    : uniq(cuisinesAmong(said));
}

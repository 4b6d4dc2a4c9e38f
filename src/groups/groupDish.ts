import type { Group } from '../../domain';
import { isDishName, pickBySeed, type DishName } from '../components';

const byType = { custom: undefined, date: 'heart', family: 'house' } as const;

const byWord: [RegExp, DishName][] = [
  [/\b(work|office|team|colleagues)\b/, 'briefcase'],
  [/\b(football|soccer)\b/, 'football'],
  [/\b(uni|college|school|class)\b/, 'graduation'],
  [/\b(trip|holiday|vacation)\b/, 'plane'],
  [/\b(birthday|reunion)\b/, 'party'],
  [/\b(family|flatmates|housemates|roommates)\b/, 'house'],
  [/\b(brunch|breakfast)\b/, 'pancakes'],
  [/\blunch\b/, 'sandwich'],
];

const anyDinner = [
  'pizza',
  'ramen',
  'taco',
  'sushi',
  'burger',
  'curry',
  'pasta',
  'paella',
] as const;

/** A group's picture: its type's, or one that its name suggests, or a dish that stays its own. */
export function groupDish({
  id,
  name,
  type,
}: Pick<Group, 'id' | 'name' | 'type'>): DishName {
  const words = name.toLowerCase();
  return (
    byType[type] ??
    words.split(/\W+/).find(isDishName) ??
    byWord.find(([pattern]) => pattern.test(words))?.[1] ??
    pickBySeed(anyDinner, id)
  );
}

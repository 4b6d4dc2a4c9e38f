import { foodPictures } from './foodPictures';
import { thingPictures } from './thingPictures';

/** Fluent Emoji by Microsoft, under the MIT licence. */
export const dishes = { ...foodPictures, ...thingPictures };

export type DishName = keyof typeof dishes;

export function isDishName(name: string): name is DishName {
  return Object.hasOwn(dishes, name);
}

import type { Album } from './album';
import type { Conditions } from './controls';
import type { Town } from './towns/town';

export const STAND_IN_KEY = 'stand-in-google-key';

/** All that the stand-in's routes answer from. */
export interface World {
  town: Town;
  album: Album;
  conditions: Conditions;
  now(): number;
}

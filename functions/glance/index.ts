import type { Feature } from '../core/feature';
import { forgetDevice, handBackToken, registerDevice } from './devices';
import { endpoint } from './endpoint';
import { votePage } from './votePage';

export const glance: Feature = {
  actions: [registerDevice, forgetDevice, handBackToken],
  pages: [...endpoint, votePage],
};

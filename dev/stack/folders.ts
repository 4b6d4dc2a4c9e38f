import { join, resolve } from 'node:path';
import { portOffset } from '../addresses';

export const inProject = (...path: string[]) =>
  resolve(__dirname, '../..', ...path);

/** Each stack keeps its settings, bundle and logs apart from any other's. */
export const inStack = (...path: string[]) =>
  join(inProject('build', `stack-${portOffset}`), ...path);

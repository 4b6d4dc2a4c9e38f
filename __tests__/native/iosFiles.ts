import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';

export const IOS = join(__dirname, '../../ios');

export const filesInIos = (pattern: string) =>
  globSync(pattern, { cwd: IOS, ignore: ['Pods', 'build'] }).sort();

export const readInIos = (file: string) =>
  readFileSync(join(IOS, file), 'utf8');

import { readFileSync, renameSync, writeFileSync } from 'node:fs';

/** A clock that can be moved on. The emulator runs each function in its own process, so they share it through a file. */
export function sharedClock(file: string) {
  const offset = () => Number(readFileSync(file, 'utf8'));
  return {
    offset,
    now: () => Date.now() + offset(),
    setOffset(milliseconds: number) {
      writeFileSync(`${file}.next`, String(milliseconds));
      renameSync(`${file}.next`, file);
    },
  };
}

/** Runs at the real pace from wherever it is put. The rules' `request.time` does not follow it. */
export function createClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance(milliseconds: number) {
      offset += milliseconds;
    },
    set(time: number) {
      offset = time - Date.now();
    },
    reset() {
      offset = 0;
    },
  };
}

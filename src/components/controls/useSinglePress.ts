import { useRef, useState } from 'react';

/** A handler that returns a promise keeps its control busy until that settles. */
export type PressHandler = () => unknown;

export type Action = { label: string; onPress: PressHandler };

/** Ignores taps while the last one's work is under way, so a double tap does nothing twice. */
export function useSinglePress(onPress: PressHandler) {
  const [pending, setPending] = useState(false);
  // State alone would let through a second tap that comes before the next render.
  const running = useRef(false);

  async function press() {
    if (running.current) {
      return;
    }
    const work = onPress();
    if (!(work instanceof Promise)) {
      return;
    }
    running.current = true;
    setPending(true);
    try {
      await work;
    } finally {
      running.current = false;
      setPending(false);
    }
  }

  return { press, pending };
}

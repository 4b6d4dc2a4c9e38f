import { useEffect, useState } from 'react';
import { SECOND } from '../../domain';
import { useAppSelector } from '../store';

/** Whether the server's clock has reached a time. It draws again only when the answer changes. */
export function useHasPassed(time: number) {
  const offset = useAppSelector(state => state.device.clockOffset);
  const timeOnPhone = time - offset;
  const hasPassed = Date.now() >= timeOnPhone;
  const [, setPassings] = useState(0);

  useEffect(() => {
    if (hasPassed) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    function check() {
      const left = timeOnPhone - Date.now();
      if (left > 0) {
        // Timers stand still while a phone sleeps, so one long one would ring late.
        timer = setTimeout(check, Math.min(left, SECOND));
      } else {
        setPassings(passings => passings + 1);
      }
    }
    check();
    return () => clearTimeout(timer);
  }, [hasPassed, timeOnPhone]);

  return hasPassed;
}

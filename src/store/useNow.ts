import { useEffect, useState } from 'react';
import { MINUTE } from '../../domain';
import { useAppSelector } from './hooks';

/** The server's time, read again at every `tick`. */
export function useNow(tick = MINUTE) {
  const offset = useAppSelector(state => state.device.clockOffset);
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks(ticks => ticks + 1), tick);
    return () => clearInterval(timer);
  }, [tick]);
  return Date.now() + offset;
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useIncomingLink } from '../store';

/** `useIncomingLink` for a link that opens a screen. */
export function useLinkedScreen<Meaning>(
  read: (url: string) => Meaning | undefined,
  open: (meaning: Meaning) => void,
) {
  const [waiting, setWaiting] = useState<Meaning>();
  const follow = useEffectEvent(open);
  useIncomingLink(read, setWaiting);

  // One render later, because a stack that is still mounting writes its first state over any move.
  useEffect(() => {
    if (waiting !== undefined) {
      follow(waiting);
      setWaiting(undefined);
    }
  }, [waiting]);
}

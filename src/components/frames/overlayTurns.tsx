import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard } from 'react-native';

/** iOS takes a modal away a frame or two after React does. */
const DISMISSAL_MS = 50;

interface Waiter {
  enter(): void;
  giveWay(): void;
}

/** The first in it is on show. */
const Queue = createContext(new Set<Waiter>());

/** An overlay drawn inside another is presented by it, so it need not wait for it. */
export function InnerOverlays({ children }: PropsWithChildren) {
  const [queue] = useState(() => new Set<Waiter>());
  return <Queue value={queue}>{children}</Queue>;
}

type Stage = 'away' | 'waiting' | 'shown' | 'dismissed';

interface Options {
  visible: boolean;
  onClose(): void;
  onHidden?(): void;
}

/**
 * iOS silently drops a modal that opens while another is up or leaving.
 * So a newcomer asks the others to close, and waits until they have gone.
 */
export function useOverlayTurn({ visible, onClose, onHidden }: Options) {
  const queue = useContext(Queue);
  const [isFirst, setFirst] = useState(false);
  const [stage, setStage] = useState<Stage>('away');
  if (stage === 'away' && visible) {
    setStage('waiting');
  } else if (stage === 'waiting' && (isFirst || !visible)) {
    setStage(visible ? 'shown' : 'dismissed');
  }

  const isQueued = stage !== 'away';
  const giveWay = useEffectEvent(() => visible && onClose());
  useLayoutEffect(() => {
    if (!isQueued) {
      return;
    }
    const waiter = { enter: () => setFirst(true), giveWay: () => giveWay() };
    const admitFirst = () => [...queue][0]?.enter();
    // An overlay makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    queue.forEach(other => other.giveWay());
    queue.add(waiter);
    admitFirst();
    return () => {
      queue.delete(waiter);
      setFirst(false);
      admitFirst();
    };
  }, [isQueued, queue]);

  const finish = useEffectEvent(() => {
    setStage('away');
    onHidden?.();
  });
  useEffect(() => {
    if (stage === 'dismissed') {
      const timer = setTimeout(() => finish(), DISMISSAL_MS);
      return () => clearTimeout(timer);
    }
  }, [stage]);

  return { hasCome: stage === 'shown', end: () => setStage('dismissed') };
}

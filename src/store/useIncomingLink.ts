import { useEffect, useEffectEvent } from 'react';
import { linkHandled } from './device';
import { useAppDispatch, useAppSelector } from './hooks';

/** Acts once on each link that `read` makes something of, including one that arrived before this was mounted. */
export function useIncomingLink<Meaning>(
  read: (url: string) => Meaning | undefined,
  onLink: (meaning: Meaning) => void,
) {
  const dispatch = useAppDispatch();
  const url = useAppSelector(state =>
    state.device.links.find(link => read(link) !== undefined),
  );
  const handle = useEffectEvent((link: string) => {
    dispatch(linkHandled(link));
    onLink(read(link) as Meaning);
  });
  useEffect(() => {
    if (url) {
      handle(url);
    }
  }, [url]);
}

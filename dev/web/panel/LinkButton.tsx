import { stackAddress } from '../../addresses';
import type { Side, Table } from './table';

const verbs = { link: 'Open', scan: 'Scan' };

interface Props extends Pick<Table, 'phones'> {
  side: Side;
  signal: keyof typeof verbs;
  text: string;
}

/** Hands a phone the Tallyfork link in some text, if there is one. */
export function LinkButton({ phones, side, signal, text }: Props) {
  const link = text
    .split(/\s/)
    .find(word => word.startsWith(stackAddress.linkOrigin));
  return (
    link && (
      <button
        aria-label={`${verbs[signal]} on the ${side} phone`}
        onClick={() => phones[side].controls.send(signal, link)}
      >
        {verbs[signal]}
      </button>
    )
  );
}

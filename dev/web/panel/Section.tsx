import type { PropsWithChildren, ReactNode } from 'react';
import { sides, type Side } from './table';

/** A line with one cell for each phone. */
export function PerPhone({
  label,
  note,
  children: cell,
}: {
  label: ReactNode;
  note?: string;
  children(side: Side): ReactNode;
}) {
  return (
    <div className="line">
      <div className="label">
        {label}
        {note && <small title={note}>{note}</small>}
      </div>
      {sides.map(side => (
        <div key={side} className={`cell ${side}`}>
          {cell(side)}
        </div>
      ))}
    </div>
  );
}

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <section>
      <PerPhone label={<h2>{title}</h2>}>
        {side => <small>{side}</small>}
      </PerPhone>
      {children}
    </section>
  );
}

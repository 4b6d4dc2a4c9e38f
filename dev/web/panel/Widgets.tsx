import { useEffect, useState, useTransition } from 'react';
import type { Glance } from '../../../domain';
import { timeWords } from '../../../src/time/words';
import type { PhoneHandle } from '../phone/launch';
import { sides, type Table } from './table';
import './widgets.css';

function Widget({
  phone: { surfaces, controls },
  label,
}: {
  phone: PhoneHandle;
  label: string;
}) {
  const [glance, setGlance] = useState<Glance>();
  const [isBusy, run] = useTransition();
  useEffect(() => surfaces.watch(setGlance), [surfaces]);
  if (!glance) {
    return null;
  }

  const { state, vote, card, ranking, deadline } = glance;
  const button = (words: string, work: () => Promise<unknown>) => (
    <button
      disabled={isBusy}
      onClick={() =>
        run(async () => {
          await work();
        })
      }
    >
      {words}
    </button>
  );

  return (
    <article className={`widget ${state}`} aria-label={label}>
      <header>
        <b>{glance.heading}</b>
        <small>
          {deadline ? `${label} · ends ${timeWords(deadline)}` : label}
        </small>
      </header>
      <button
        className="plain title"
        onClick={() => controls.send('link', glance.link)}
      >
        {glance.title}
      </button>
      <p>{glance.detail}</p>
      {card?.caution && <p className="caution">{card.caution}</p>}
      {ranking.map(({ placeId, name }, index) => (
        <p key={placeId}>{`${index + 1}. ${name}`}</p>
      ))}
      {state === 'voted' &&
        glance.standings.map(({ placeId, name, score, share }) => (
          <label key={placeId}>
            <span>{name}</span>
            <b>{score}</b>
            <progress value={share} />
          </label>
        ))}
      <div className="answers">
        {vote && card && (
          <>
            {button('No', () =>
              surfaces.answer({ ...vote, placeId: card.placeId, isYes: false }),
            )}
            {button('Yes', () =>
              surfaces.answer({ ...vote, placeId: card.placeId, isYes: true }),
            )}
          </>
        )}
        {vote &&
          ranking.length > 0 &&
          button('Submit this order', () =>
            surfaces.answer({
              ...vote,
              ranking: ranking.map(({ placeId }) => placeId),
            }),
          )}
        {(state === 'voted' || state === 'offline') &&
          button('Refresh', surfaces.refresh)}
      </div>
      <footer>
        <b>{glance.notice ?? glance.progress}</b>
        <small>{glance.credit}</small>
      </footer>
    </article>
  );
}

/** Each phone's home-screen widget. It votes through the real endpoint, with that phone's token. */
export function Widgets({ phones }: Table) {
  return sides.map(side => (
    <Widget key={side} phone={phones[side]} label={`The ${side} widget`} />
  ));
}

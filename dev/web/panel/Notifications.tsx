import { useSyncExternalStore } from 'react';
import type { WatchedTray } from '../../standIns/tray';
import './notifications.css';
import { sides, type Side, type Table } from './table';

const SHOWN_PER_PHONE = 3;

function Tray({ tray, side }: { tray: WatchedTray; side: Side }) {
  const notes = useSyncExternalStore(tray.subscribe, tray.read);
  return notes.slice(0, SHOWN_PER_PHONE).map(note => (
    <article
      key={note.id}
      className="widget notification"
      aria-label={`A notification on the ${side} phone`}
    >
      <header>
        <b>{note.title}</b>
        <small>{`Notification · ${side} phone`}</small>
        <button
          className="plain"
          aria-label="Dismiss"
          onClick={() => tray.cancel(note.id)}
        >
          ✕
        </button>
      </header>
      <button className="plain words" onClick={() => tray.tap(note)}>
        {note.body}
      </button>
      {note.card && (
        <div className="answers">
          <button onClick={() => tray.answer(note, false)}>No</button>
          <button onClick={() => tray.answer(note, true)}>Yes</button>
        </div>
      )}
    </article>
  ));
}

/** Each phone's latest notifications. */
export function Notifications({ phones }: Table) {
  return sides.map(side => (
    <Tray key={side} tray={phones[side].tray} side={side} />
  ));
}

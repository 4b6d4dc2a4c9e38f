/** Each one is a switch beside its phone on the dev page. */
export const switchLabels = {
  offline: 'Offline',
  locationDenied: 'Location denied',
  locationUnavailable: 'No GPS fix',
  cameraDenied: 'Camera denied',
  calendarDenied: 'Calendar denied',
  notificationsDenied: 'Notifications denied',
  appsMissing: 'No other apps installed',
  signInFails: 'Provider sign-in fails',
  storeFails: 'Purchases fail',
  noStore: 'No store',
};

export type Switch = keyof typeof switchLabels;

/** What reaches a phone from outside: a tapped link, a code held to its camera, an account picked in a provider's sheet. */
export type Signal = 'link' | 'scan' | 'identity' | 'receipt';

/** Something a stand-in did where a phone would have left the app. */
interface Deed {
  kind: string;
  detail: string;
}

/** One phone's surroundings. Stand-ins read them; the dev page and the journeys work them. */
export function createControls(switchedOn: Switch[] = []) {
  let state = { switchedOn, log: [] as Deed[] };
  const watchers = new Set<() => void>();
  const receivers = new Set<{ signal: Signal; receive(text: string): void }>();

  function change(changes: Partial<typeof state>) {
    state = { ...state, ...changes };
    watchers.forEach(watcher => watcher());
  }

  function join<Member>(members: Set<Member>, member: Member) {
    members.add(member);
    return () => {
      members.delete(member);
    };
  }

  return {
    read: () => state,
    subscribe: (watcher: () => void) => join(watchers, watcher),

    isOn: (name: Switch) => state.switchedOn.includes(name),
    set(name: Switch, isOn: boolean) {
      const others = state.switchedOn.filter(other => other !== name);
      change({ switchedOn: isOn ? [...others, name] : others });
    },

    record: (kind: string, detail: string) =>
      change({ log: [...state.log, { kind, detail }] }),

    on: (signal: Signal, receive: (text: string) => void) =>
      join(receivers, { signal, receive }),
    send(signal: Signal, text: string) {
      [...receivers]
        .filter(receiver => receiver.signal === signal)
        .forEach(({ receive }) => receive(text));
    },
  };
}

export type Controls = ReturnType<typeof createControls>;

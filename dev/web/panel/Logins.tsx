import { useSyncExternalStore } from 'react';
import { logins } from '../../seed/logins';
import type { PhoneHandle } from '../phone/launch';
import { PerPhone, Section } from './Section';
import type { Table } from './table';

const choices = [
  ...Object.values(logins).map(({ uid, name, email, tastes }) => ({
    uid,
    name,
    note: [
      email,
      ...(tastes.diets ?? []),
      ...(tastes.allergens ?? []).map(allergen => `no ${allergen}`),
    ].join(' · '),
  })),
  { uid: null, name: 'Signed out', note: undefined },
];

const useHolder = ({ auth }: PhoneHandle) =>
  useSyncExternalStore(
    onChange => auth.onAuthStateChanged(onChange),
    () => auth.currentUser?.uid ?? null,
  );

export function Logins({ phones }: Table) {
  const holders = {
    left: useHolder(phones.left),
    right: useHolder(phones.right),
  };
  return (
    <Section title="Test logins">
      {choices.map(({ uid, name, note }) => (
        <PerPhone key={name} label={name} note={note}>
          {side => (
            <input
              type="radio"
              name={side}
              aria-label={`${name} on the ${side} phone`}
              checked={holders[side] === uid}
              onChange={() => phones[side].signInAs(uid)}
            />
          )}
        </PerPhone>
      ))}
    </Section>
  );
}

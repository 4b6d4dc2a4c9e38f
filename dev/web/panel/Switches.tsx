import { switchLabels, type Switch } from '../../standIns/controls';
import { PerPhone, Section } from './Section';
import type { Table } from './table';
import { useControls } from './useControls';

const switches = Object.entries(switchLabels) as [Switch, string][];

export function Switches({ phones }: Table) {
  const controls = useControls(phones);
  return (
    <Section title="Phone trouble">
      {switches.map(([name, label]) => (
        <PerPhone key={name} label={label}>
          {side => (
            <input
              type="checkbox"
              role="switch"
              aria-label={`${label} on the ${side} phone`}
              checked={controls[side].switchedOn.includes(name)}
              onChange={({ target }) =>
                phones[side].controls.set(name, target.checked)
              }
            />
          )}
        </PerPhone>
      ))}
    </Section>
  );
}

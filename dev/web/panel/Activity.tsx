import { LinkButton } from './LinkButton';
import { PerPhone, Section } from './Section';
import { sides, type Table } from './table';
import { useControls } from './useControls';

const SHOWN_PER_PHONE = 3;

export function Activity({ phones }: Table) {
  const controls = useControls(phones);
  const deeds = sides.flatMap(by =>
    controls[by].log.slice(-SHOWN_PER_PHONE).map(deed => ({ ...deed, by })),
  );
  return (
    <Section title="Opened and shared">
      {deeds.length === 0 && (
        <p>Share an invite, then open or scan it on the other phone.</p>
      )}
      {deeds.map(({ by, kind, detail }, index) => (
        <PerPhone key={index} label={`The ${by} phone ${kind}`} note={detail}>
          {side =>
            detail.includes('://') &&
            (['link', 'scan'] as const).map(signal => (
              <LinkButton
                key={signal}
                phones={phones}
                side={side}
                signal={signal}
                text={detail}
              />
            ))
          }
        </PerPhone>
      ))}
    </Section>
  );
}

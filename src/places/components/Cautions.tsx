import type { Caution } from '../../../domain';
import { FactLine } from './FactLine';

const looks = {
  warning: { icon: 'alert-circle', tone: 'warning' },
  conflict: { icon: 'warning', tone: 'error' },
} as const;

/** A line for each diet or allergy to mind; its parent spaces them. */
export function Cautions({ cautions }: { cautions: Caution[] }) {
  return cautions.map(({ severity, text }) => (
    <FactLine key={text} {...looks[severity]}>
      {text}
    </FactLine>
  ));
}

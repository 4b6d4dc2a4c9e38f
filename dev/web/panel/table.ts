import type { DeskSettings, DeskState } from '../../desk';
import type { PhoneHandle } from '../phone/launch';

export const sides = ['left', 'right'] as const;

export type Side = (typeof sides)[number];

/** What every section of the panel is given. */
export interface Table {
  desk: DeskState;
  change(settings: Partial<DeskSettings>): Promise<void>;
  phones: Record<Side, PhoneHandle>;
}

import type { Device, GlancePass } from '../../domain';

export interface ThisDevice {
  /** The id is the same at every start, whoever is signed in. */
  describe(): Promise<Pick<Device, 'id' | 'model' | 'platform'>>;
}

/** Everywhere outside the app that shows the vote: widgets, the Lock Screen, a watch, Messages. */
export interface Surfaces {
  readPass(): Promise<GlancePass | null>;
  /** Null signs them out. */
  handOver(pass: GlancePass | null): Promise<void>;
  /** Has those that are in use ask the server again. */
  refresh(): Promise<void>;
}

import type { Point } from '../../../domain';
import type { Backend } from '../../../src/services';
import type { ServerAddress } from '../../addresses';
import type { Controls, Switch } from '../../standIns/controls';
import type { WatchedSurfaces } from '../../standIns/surfaces';
import type { WatchedTray } from '../../standIns/tray';

export interface Launch {
  /** Phones with different names share no storage. */
  name: string;
  server: ServerAddress;
  position: Point;
  /** How the phone is found when it is first opened. A reload is a restart, and keeps what it has. */
  uid?: string;
  link?: string;
  allowsNotifications?: boolean;
  switchedOn?: Switch[];
}

export const phonePath = (launch: Launch) =>
  `/phone.html?${new URLSearchParams({ launch: JSON.stringify(launch) })}`;

export const readLaunch = (): Launch =>
  JSON.parse(String(new URLSearchParams(location.search).get('launch')));

/** What a phone's page offers to whoever holds it. */
export interface PhoneHandle {
  controls: Controls;
  surfaces: WatchedSurfaces;
  tray: WatchedTray;
  signInAs(uid: string | null): Promise<unknown>;
  setTextSize(scale: number): void;
  auth: Backend['auth'];
}

declare global {
  interface Window {
    phone: PhoneHandle;
  }
}

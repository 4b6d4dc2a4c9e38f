import type { Unsubscribe } from '.';
import type { Note, PushMessage } from '../../domain';

export type PushPermission = 'unasked' | 'granted' | 'denied';

export interface Push {
  readPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Null when no vendor stands behind it. */
  getToken(): Promise<string | null>;
  /** Pushes that arrive while the app runs. The app decides whether to show them. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** The phone's own notifications, which need no vendor. A note replaces any other of its id. */
export interface Tray {
  show(note: Note): Promise<void>;
  /** Shows it at that time on the phone's clock, with the app closed too. */
  schedule(note: Note, at: number): Promise<void>;
  /** Takes it away, shown or scheduled. */
  cancel(id: string): Promise<void>;
  clear(): Promise<void>;
}

import type { ComponentType } from 'react';

export interface ViewfinderProps {
  /** Called again and again while a code is in view. */
  onScan(text: string): void;
  onFail(): void;
}

export interface QrScanner {
  /** False when the person says no, or the phone has no camera. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the camera. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

import type { ComponentType } from 'react';

export interface QrScanner {
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the camera. */
  Viewfinder: ComponentType<{ onScan(text: string): void }>;
}

import { useSyncExternalStore } from 'react';
import type { Table } from './table';

export const useControls = ({ left, right }: Table['phones']) => ({
  left: useSyncExternalStore(left.controls.subscribe, left.controls.read),
  right: useSyncExternalStore(right.controls.subscribe, right.controls.read),
});

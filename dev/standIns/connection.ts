import type { Connection } from '../../src/services';
import type { Controls } from './controls';

export const createConnection = (controls: Controls): Connection => ({
  subscribe(listener) {
    const report = () => listener(!controls.isOn('offline'));
    report();
    return controls.subscribe(report);
  },
});

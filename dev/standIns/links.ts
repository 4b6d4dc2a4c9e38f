import type { Links } from '../../src/services';
import type { Controls } from './controls';

export const createLinks = (
  controls: Controls,
  origin: string,
  launchedBy: string | null = null,
): Links => ({
  origin,
  initial: async () => launchedBy,
  subscribe: listener => controls.on('link', listener),
  open: async url => {
    if (controls.isOn('appsMissing') && !url.startsWith('http')) {
      throw new Error('No app takes this link.');
    }
    controls.record('opened', url);
  },
  share: async message => controls.record('shared', message),
  openSettings: async () => controls.record('opened', 'Settings'),
});

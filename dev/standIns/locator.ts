import type { Point } from '../../domain';
import type { Locator } from '../../src/services/location';
import type { Controls } from './controls';

export const createLocator = (controls: Controls, here: Point): Locator => ({
  async locate() {
    if (controls.isOn('locationDenied')) {
      return 'denied';
    }
    return controls.isOn('locationUnavailable') ? 'unavailable' : here;
  },
});

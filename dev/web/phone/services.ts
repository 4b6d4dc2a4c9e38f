import { browserSessionPersistence } from 'firebase/auth';
import type { Services } from '../../../src/services';
import { emulatedBackend } from '../../emulatedBackend';
import { createBilling } from '../../standIns/billing';
import { createCalendar } from '../../standIns/calendar';
import { createConnection } from '../../standIns/connection';
import type { Controls } from '../../standIns/controls';
import { createIdentity } from '../../standIns/identity';
import { createLinks } from '../../standIns/links';
import { createLocator } from '../../standIns/locator';
import { createPushPermission, createPushVendor } from '../../standIns/push';
import { DrawnRadiusMap } from '../../standIns/RadiusMap';
import { createScanner } from '../../standIns/scanner';
import { createStorage } from '../../standIns/storage';
import {
  createDevice,
  createSurfaces,
  type WatchedSurfaces,
} from '../../standIns/surfaces';
import { createTray, type WatchedTray } from '../../standIns/tray';
import type { Launch } from './launch';

export function browserServices(
  { name, server, position, link }: Launch,
  controls: Controls,
): Services & { surfaces: WatchedSurfaces; tray: WatchedTray } {
  const storage = createStorage(name);
  const device = createDevice(storage);
  const surfaces = createSurfaces(storage);
  return {
    backend: emulatedBackend(name, server, browserSessionPersistence),
    storage,
    connection: createConnection(controls),
    links: createLinks(controls, server.linkOrigin, link),
    identity: createIdentity(controls),
    locator: createLocator(controls, position),
    RadiusMap: DrawnRadiusMap,
    billing: createBilling(controls, storage),
    calendar: createCalendar(controls),
    scanner: createScanner(controls),
    device,
    surfaces,
    push: {
      ...createPushPermission(controls, storage),
      ...createPushVendor(device),
    },
    tray: createTray(controls, surfaces),
  };
}

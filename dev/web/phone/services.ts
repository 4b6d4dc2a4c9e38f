import { createCalendar } from '../../standIns/calendar';
import { createBilling } from '../../standIns/billing';
import { browserSessionPersistence } from 'firebase/auth';
import type { Services } from '../../../src/services';
import { emulatedBackend } from '../../emulatedBackend';
import { createConnection } from '../../standIns/connection';
import type { Controls } from '../../standIns/controls';
import { createIdentity } from '../../standIns/identity';
import { createLinks } from '../../standIns/links';
import { createLocator } from '../../standIns/locator';
import { DrawnRadiusMap } from '../../standIns/RadiusMap';
import { createScanner } from '../../standIns/scanner';
import { createStorage } from '../../standIns/storage';
import {
  createDevice,
  createSurfaces,
  type WatchedSurfaces,
} from '../../standIns/surfaces';
import type { Launch } from './launch';

export const browserServices = (
  { name, server, position, link }: Launch,
  controls: Controls,
): Services & { surfaces: WatchedSurfaces } => ({
  backend: emulatedBackend(name, server, browserSessionPersistence),
  storage: createStorage(name),
  connection: createConnection(controls),
  links: createLinks(controls, server.linkOrigin, link),
  identity: createIdentity(controls),
  locator: createLocator(controls, position),
  RadiusMap: DrawnRadiusMap,
  billing: createBilling(controls, createStorage(name)),
  calendar: createCalendar(controls),
  scanner: createScanner(controls),
  device: createDevice(createStorage(name)),
  surfaces: createSurfaces(createStorage(name)),
});

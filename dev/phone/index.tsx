import { AppRegistry, DevSettings } from 'react-native';
import App from '../../App';
import { name } from '../../app.json';
import { mapboxPublicToken } from '../../settings.json';
import type { Services } from '../../src/services';
import { deviceServices } from '../../src/services/native';
import { registerBackgroundTasks } from '../../src/services/native/backgroundTasks';
import { keychainPersistence } from '../../src/services/native/keychain';
import { createRadiusMap } from '../../src/services/native/RadiusMap';
import { stackAddress } from '../addresses';
import { emulatedBackend, signInAs } from '../emulatedBackend';
import { logins } from '../seed/logins';
import { createBilling } from '../standIns/billing';
import { createControls } from '../standIns/controls';
import { createIdentity } from '../standIns/identity';
import { createPushVendor } from '../standIns/push';
import { DrawnRadiusMap } from '../standIns/RadiusMap';

registerBackgroundTasks();

const controls = createControls();
const device = deviceServices(stackAddress.linkOrigin);

const services: Services = {
  ...device,
  backend: emulatedBackend('phone', stackAddress, keychainPersistence),
  push: { ...device.push, ...createPushVendor(device.device) },
  identity: createIdentity(controls),
  billing: createBilling(controls, device.storage),
  RadiusMap: mapboxPublicToken
    ? createRadiusMap(mapboxPublicToken)
    : DrawnRadiusMap,
};

for (const login of Object.values(logins)) {
  DevSettings.addMenuItem(`Sign in as ${login.name}`, () =>
    signInAs(services.backend, login.uid),
  );
}

const Tallyfork = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Tallyfork);

import { omit } from 'es-toolkit';
import App from '../../../App';
import { signInAs } from '../../emulatedBackend';
import { createControls } from '../../standIns/controls';
import { mount } from '../mount';
import { readLaunch, type Launch } from './launch';
import './phone.css';
import { browserServices } from './services';
import { setTextSize } from './textSize';

const first = readLaunch();
const switchesKey = `${first.name}/switches`;
const keptSwitches = sessionStorage.getItem(switchesKey);
const launch: Launch = keptSwitches
  ? {
      ...omit(first, ['uid', 'link']),
      switchedOn: JSON.parse(keptSwitches),
    }
  : first;

const controls = createControls(launch.switchedOn);
const keepSwitches = () =>
  sessionStorage.setItem(
    switchesKey,
    JSON.stringify(controls.read().switchedOn),
  );

// Offline is more than news for the app: its requests fail too.
const fetchOnline = window.fetch;
window.fetch = (...request) =>
  controls.isOn('offline')
    ? Promise.reject(new TypeError('Failed to fetch'))
    : fetchOnline(...request);

const services = browserServices(launch, controls);
const { backend } = services;
window.phone = {
  controls,
  surfaces: services.surfaces,
  tray: services.tray,
  auth: backend.auth,
  setTextSize,
  signInAs: uid => (uid ? signInAs(backend, uid) : backend.auth.signOut()),
};

// Without a graphics card the bars are costly to draw, so an automated browser shows them only in pictures.
document.body.classList.toggle(
  'bare',
  navigator.webdriver && window === window.top,
);

async function start() {
  if (launch.uid) {
    await signInAs(backend, launch.uid);
  }
  if (launch.allowsNotifications) {
    await services.push.requestPermission();
  }
  keepSwitches();
  controls.subscribe(keepSwitches);
  // A permission is changed in Settings, so the app hears of it on coming back from there.
  let wasDenied = controls.isOn('notificationsDenied');
  controls.subscribe(() => {
    if (wasDenied !== controls.isOn('notificationsDenied')) {
      wasDenied = !wasDenied;
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  mount(<App services={services} />);
}

start();

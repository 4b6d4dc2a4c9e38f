import { mapValues } from 'es-toolkit';
import shipped from '../../../settings.json';
import { checkSettings } from './settings';

const filled = {
  ...mapValues(shipped, () => 'value'),
  mapboxPublicToken: 'pk.value',
};

test('settings.json has a place for every setting, and no other', () => {
  expect(checkSettings(filled)).toEqual(filled);
});

test('each missing setting is named', () => {
  expect(() =>
    checkSettings({ ...filled, firebaseApiKey: undefined, linkHost: ' ' }),
  ).toThrow(
    'In settings.json, firebaseApiKey is missing; linkHost is missing.',
  );
});

test('a secret Mapbox token is refused', () => {
  expect(() =>
    checkSettings({ ...filled, mapboxPublicToken: 'sk.value' }),
  ).toThrow('mapboxPublicToken must be a public token');
});

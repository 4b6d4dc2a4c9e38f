import { defineString } from 'firebase-functions/params';
import { required } from './requiredSetting';

const setting = defineString('SAMPLE_HOST');

afterEach(() => {
  delete process.env.SAMPLE_HOST;
});

test('a pasted setting loses its spaces and line break', () => {
  process.env.SAMPLE_HOST = ' go.example.com\n';
  expect(required(setting)).toBe('go.example.com');
});

test('a missing setting is named', () => {
  expect(() => required(setting)).toThrow('SAMPLE_HOST is missing');
});

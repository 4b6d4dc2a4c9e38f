import type { ServerServices } from '../../functions/core/server';

export const sampleApps: ServerServices['apps'] = {
  appleAppId: 'SAMPLETEAM.com.tallyfork.app',
  androidPackage: 'com.tallyfork.app',
  androidCertificateSha256: Array(32).fill('00').join(':'),
};

export const sampleOperator = {
  name: 'Sample Kitchen Ltd',
  email: 'hello@tallyfork.test',
};

import { invitePath, signInPath } from '../../domain';
import type { Page } from '../core/pages';

/** Android lists the same paths in its manifest. */
const APP_PATHS = [invitePath('*'), signInPath('*')];

/** What iOS and Android read before they let our links open the app. */
export const associationFiles: Page[] = [
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    serve: ({ apps }, _request, response) =>
      response.json({
        applinks: {
          details: [
            {
              appIDs: [apps.appleAppId],
              components: APP_PATHS.map(path => ({ '/': path })),
            },
          ],
        },
      }),
  },
  {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    serve: ({ apps }, _request, response) =>
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: apps.androidPackage,
            sha256_cert_fingerprints: [apps.androidCertificateSha256],
          },
        },
      ]),
  },
];

import { Router } from 'express';
import type { Settings } from '../settings';

/** The iOS bundle identifier and the Android application id. */
export const PHONE_APP_ID = 'com.drawerful.app';

/** The paths that open the phone app. Android declares its own in AndroidManifest.xml. */
const APP_LINK_PATHS = ['/app/join', '/app/email-link'];

/** Serves the files with which iOS and Android verify that the app may open this host's links. */
export function createAppLinksRouter({
  appleTeamId,
  androidCertificateFingerprints,
}: Settings): Router {
  const router = Router();
  if (appleTeamId !== null) {
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      const appIDs = [`${appleTeamId}.${PHONE_APP_ID}`];
      const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
      response.json({
        applinks: { details: [{ appIDs, components }] },
        // Lets Password AutoFill offer this host's saved password in the app.
        webcredentials: { apps: appIDs },
      });
    });
  }
  if (androidCertificateFingerprints.length > 0) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: PHONE_APP_ID,
            sha256_cert_fingerprints: androidCertificateFingerprints,
          },
        },
      ]);
    });
  }
  return router;
}

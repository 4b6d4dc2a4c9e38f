import type { GoogleSettings } from '../../functions/google/client';

/** Points the production client at a stand-in. */
export const googleAt = (standIn: {
  origin: string;
  apiKey: string;
}): GoogleSettings => ({
  apiKey: standIn.apiKey,
  placesOrigin: standIn.origin,
  geocodingOrigin: standIn.origin,
});

import type { GoogleClient } from '../google/client';

export interface PlaceServices {
  google: GoogleClient;
}

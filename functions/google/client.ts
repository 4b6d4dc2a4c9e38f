export interface GoogleSettings {
  apiKey: string;
  placesOrigin: string;
  geocodingOrigin: string;
}

export const googleOrigins = {
  placesOrigin: 'https://places.googleapis.com',
  geocodingOrigin: 'https://maps.googleapis.com',
};

export const createGoogleClient = (settings: GoogleSettings) => ({ settings });

export type GoogleClient = ReturnType<typeof createGoogleClient>;

import { z } from 'zod';

const setting = z
  .string('is missing')
  .trim()
  .min(1, { error: 'is missing', abort: true });

// All of these are public: they can be read out of any installed app.
const settingsSchema = z.object({
  firebaseProjectId: setting,
  firebaseApiKey: setting,
  linkHost: setting.regex(
    /^[a-z\d.-]+$/,
    'must be a bare host name in lower case',
  ),
  mapboxPublicToken: setting.startsWith('pk.', 'must be a public token (pk.)'),
  googleWebClientId: setting,
  googleIosClientId: setting,
  appleServicesId: setting,
  appleReturnUrl: setting,
});

export type Settings = z.infer<typeof settingsSchema>;

export function checkSettings(given: unknown): Settings {
  const { data, error } = settingsSchema.safeParse(given);
  if (error) {
    const faults = error.issues.map(
      ({ path, message }) => `${path.join('.')} ${message}`,
    );
    throw new Error(`In settings.json, ${faults.join('; ')}.`);
  }
  return data;
}

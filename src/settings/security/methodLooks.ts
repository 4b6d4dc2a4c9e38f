export const methodLooks = {
  apple: { name: 'Apple', icon: 'logo-apple' },
  google: { name: 'Google', icon: 'logo-google' },
  email: { name: 'Email', icon: 'mail-outline' },
} as const;

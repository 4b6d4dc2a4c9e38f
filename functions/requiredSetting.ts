/** Firebase reads a setting that was left blank as an empty string. */
export function required(setting: { name: string; value(): string }) {
  const value = setting.value().trim();
  if (!value) {
    throw new Error(`The setting ${setting.name} is missing.`);
  }
  return value;
}

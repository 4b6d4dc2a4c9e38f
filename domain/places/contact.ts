/** A place's owner types these into Google, so only a web address is ever opened. */
export const webUrl = (address: string | undefined) =>
  address?.trim().match(/^https?:\/\/\S+$/i)?.[0];

/** Stops before an extension, whose digits would dial somebody else. */
export function callUrl(phone: string | undefined) {
  const number = phone?.match(/\+?\d[\d\s()./-]*/)?.[0].replace(/[^\d+]/g, '');
  return number && `tel:${number}`;
}

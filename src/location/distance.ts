import { round } from 'es-toolkit';
import { convertDistance } from 'geolib';
import { phoneLocale } from './phoneLocale';

export type DistanceUnit = 'km' | 'mi';

/** The countries whose road signs are in miles. */
const MILE_REGIONS = /-(US|GB|LR|MM)\b/;

export const distanceUnitFor = (locale: string): DistanceUnit =>
  MILE_REGIONS.test(locale) ? 'mi' : 'km';

export const distanceUnit = distanceUnitFor(phoneLocale);

const brief = (length: number) => round(length, length < 10 ? 1 : 0);

/** "650 m", "1.2 km" or "0.4 mi", by the phone's region. It never breaks across lines. */
export function formatDistance(km: number, unit = distanceUnit) {
  if (unit === 'mi') {
    return `${Math.max(brief(convertDistance(km * 1000, 'mi')), 0.1)}\u00a0mi`;
  }
  const metres = Math.max(Math.round(km * 20) * 50, 50);
  return metres < 1000 ? `${metres}\u00a0m` : `${brief(km)}\u00a0km`;
}

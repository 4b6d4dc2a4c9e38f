import { round } from 'es-toolkit';
import { getBoundsOfDistance, getDistance } from 'geolib';
import type { Place, Point } from './records';

/** In a straight line, to the metre. */
export const distanceKm = (from: Point, to: Point) =>
  getDistance(from, to) / 1000;

export interface Circle {
  center: Point;
  radiusKm: number;
}

type Corner = { latitude: number; longitude: number };

/** The box around a circle. Across the date line, `west` is greater than `east`. */
export function boxAround({ center, radiusKm }: Circle) {
  const [low, high] = getBoundsOfDistance(center, radiusKm * 1000) as [
    Corner,
    Corner,
  ];
  return {
    south: low.latitude,
    west: low.longitude,
    north: high.latitude,
    east: high.longitude,
  };
}

/** To about 100 m, because a vote's centre may be someone's home. */
export const roundCenter = ({ lat, lng }: Point): Point => ({
  lat: round(lat, 3),
  lng: round(lng, 3),
});

/** Opens the Google Maps app on either platform, or its site without it. */
export function directionsUrl({
  placeId,
  name,
  address,
}: Pick<Place, 'placeId'> & Partial<Pick<Place, 'name' | 'address'>>) {
  // Google goes by the id, but refuses a link with no destination.
  const destination = [name, address].filter(Boolean).join(', ') || placeId;
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}&destination_place_id=${encodeURIComponent(placeId)}`;
}

import { deburr, kebabCase, memoize, range, round } from 'es-toolkit';
import { computeDestinationPoint } from 'geolib';
import { FAST_FOOD, type Point } from '../../../domain';
import { diceFor, type Dice } from './dice';
import { sampleHours } from './sampleHours';
import { sampleChains, sampleKitchens } from './sampleKitchens';
import {
  madeUpReputation,
  withGeneralTypes,
  type Listing,
  type Town,
} from './town';

const NAME = 'Larchmere';
const streets = [
  'Alder Street',
  'Canal Walk',
  'Foundry Lane',
  'Harbour Road',
  'Juniper Avenue',
  'Market Street',
  'Orchard Row',
  'Quarry Hill',
  'Station Square',
  'Willow Way',
];
const counterFood = /^(pizza|taco|hamburger|falafel|sandwich|dumpling)_/;

function businesses(dice: Dice) {
  const independents = sampleKitchens.flatMap(({ types, words, forms }) =>
    words.map(word => ({
      name: dice.pick(forms).replace('%', word),
      types:
        counterFood.test(types.join()) && dice.chance(0.5)
          ? [...types, FAST_FOOD]
          : types,
    })),
  );
  const branches = sampleChains.flatMap(({ types, branches: count, name }) =>
    range(count).map(branch => ({
      name: branch % 3 === 2 ? `${name} - ${dice.pick(streets)}` : name,
      types,
    })),
  );
  return [...independents, ...branches];
}

/** A busy centre, suburbs, and a few places far out. */
function somewhereAround(dice: Dice, center: Point): Point {
  const [from, to] = dice.weighted<[number, number]>([
    [[0.1, 2], 60],
    [[2, 5], 28],
    [[5, 30], 12],
  ]);
  const { latitude, longitude } = computeDestinationPoint(
    center,
    dice.between(from, to) * 1000,
    dice.between(0, 360),
  );
  return { lat: round(latitude, 6), lng: round(longitude, 6) };
}

/** These zones count their hours westward. */
function zoneAt({ lng }: Point) {
  const hoursWest = Math.round(-lng / 15);
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** A site is a point in hundredths of a degree. Ids carry it, so they resolve after a restart. */
const listingsAt = memoize((site: string): Listing[] => {
  const [lat = 0, lng = 0] = site.split('_').map(part => Number(part) / 100);
  const dice = diceFor(NAME);
  return businesses(dice).map(({ name, types }, index) => ({
    placeId: `sample_${site}_${index}`,
    name,
    types: withGeneralTypes(types),
    ...somewhereAround(dice, { lat, lng }),
    address: `${Math.ceil(dice.between(0, 480))} ${dice.pick(streets)}, ${NAME}`,
    businessStatus: dice.weighted([
      ['OPERATIONAL', 96],
      ['CLOSED_TEMPORARILY', 2],
      ['CLOSED_PERMANENTLY', 2],
    ]),
    timeZone: zoneAt({ lat, lng }),
    periods: sampleHours(dice, types.includes(FAST_FOOD)),
    phone: `+1 415-555-01${String(index % 100).padStart(2, '0')}`,
    website: `https://${kebabCase(deburr(name).replace(/[^\w ]/g, ''))}.example`,
    ...madeUpReputation(dice, types),
  }));
});

// Rounding as the app rounds a centre first keeps a point and its rounded twin in the same town.
const hundredths = (degrees: number) =>
  Math.round(Math.round(degrees * 1000) / 10);

/** The same fictional town, set down within a kilometre of wherever it is looked for. */
export const sampleTown: Town = {
  name: NAME,
  center: { lat: 37.78, lng: -122.42 },
  credit: 'Every restaurant here is fictional.',
  listingsAround: ({ lat, lng }) =>
    listingsAt(`${hundredths(lat)}_${hundredths(lng)}`),
  listing(placeId) {
    const [, site, index] = /^sample_(-?\d+_-?\d+)_(\d+)$/.exec(placeId) ?? [];
    return site ? listingsAt(site)[Number(index)] : undefined;
  },
};

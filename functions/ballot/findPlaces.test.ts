import { range } from 'es-toolkit';
import { pickBallot } from '../../domain';
import {
  aMember,
  aPlace,
  aWish,
  fridayAtSeven,
} from '../../domain/places/testing/samplePlaces';
import { findPlaces } from './findPlaces';

const grill = aPlace('grill', {
  types: ['barbecue_restaurant'],
  priceLevel: 4,
  km: 1.4,
});
const unpriced = kind =>
  aPlace(kind, { types: [`${kind}_restaurant`], km: 1.5 });

/** All these places lie in the doubled radius only. As at Google, naming a price hides the unpriced. */
async function ballotFrom(town, cuisines) {
  const search = async ({ radiusKm, types, withoutTypes = [], prices }) => ({
    hasMore: false,
    places: town.filter(
      place =>
        radiusKm > 1 &&
        place.types.some(type => types.includes(type)) &&
        !place.types.some(type => withoutTypes.includes(type)) &&
        (!prices || place.priceLevel),
    ),
  });
  const wish = aWish({ cuisines, priceMin: 4, radiusKm: 1 }, [
    aMember({ diets: ['vegetarian'] }),
  ]);
  const { places } = await findPlaces(
    { google: { search }, now: () => fridayAtSeven },
    wish,
  );
  return pickBallot({ ...wish, places }).map(card => card.placeId);
}

test('the last search looks for a place that suits everyone, not for one that conflicts', async () => {
  expect(
    await ballotFrom(
      [grill, unpriced('thai')],
      ['barbecue', 'thai', 'spanish'],
    ),
  ).toEqual(['thai']);
});

test('a conflict that turns up by chance is not dealt while an alternative may be unseen', async () => {
  const thaiGrill = { ...grill, types: ['thai_restaurant', ...grill.types] };
  expect(
    await ballotFrom(
      [thaiGrill, unpriced('greek')],
      ['thai', 'spanish', 'greek'],
    ),
  ).not.toContain('grill');
});

test('a conflict is dealt once the searches have shown that there is nothing else', async () => {
  expect(await ballotFrom([grill], ['barbecue', 'thai'])).toEqual(['grill']);
});

describe('after the opening searches', () => {
  const many = (count, kind) =>
    range(count).map(n =>
      aPlace(`${kind} ${n}`, { types: [`${kind}_restaurant`, 'restaurant'] }),
    );
  const fans = kinds => kinds.map(kind => aMember({ cuisines: [kind] }));
  const kinds = ['greek', 'french', 'korean'];

  /** As at Google, a search shows only the first 20. */
  async function searchIn(town, wish) {
    const search = jest.fn(async ({ types }) => {
      const matches = town.filter(place =>
        place.types.some(type => types.includes(type)),
      );
      return { places: matches.slice(0, 20), hasMore: matches.length >= 20 };
    });
    const { places } = await findPlaces(
      { google: { search }, now: () => fridayAtSeven },
      wish,
    );
    const cards = pickBallot({ ...wish, places });
    return {
      searches: search.mock.calls.length,
      kinds: new Set(cards.map(({ name }) => name.split(' ')[0])),
    };
  }

  test('a full ballot that pleases everyone needs no other', async () => {
    const town = kinds.flatMap(kind => many(4, kind));
    expect(await searchIn(town, aWish({}, fans(kinds)))).toEqual({
      searches: 2,
      kinds: new Set(kinds),
    });
  });

  test.each([
    ['member’s favourite', aWish({}, fans(kinds))],
    ['chosen cuisine', aWish({ cuisines: kinds })],
  ])('one more finds a %s that was crowded out', async (_, wish) => {
    const town = kinds.flatMap(kind => many(20, kind));
    expect(await searchIn(town, wish)).toEqual({
      searches: 3,
      kinds: new Set(kinds),
    });
  });

  test('a member with no favourites brings in other food at no cost', async () => {
    const town = ['thai', ...kinds].flatMap(kind => many(4, kind));
    expect(
      await searchIn(town, aWish({}, [...fans(kinds), aMember()])),
    ).toEqual({
      searches: 2,
      kinds: new Set(['thai', ...kinds]),
    });
  });

  test('a town without anyone’s favourite costs only one more', async () => {
    expect(await searchIn(many(20, 'thai'), aWish({}, fans(kinds)))).toEqual({
      searches: 3,
      kinds: new Set(['thai']),
    });
  });
});

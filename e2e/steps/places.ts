import { expect } from '@playwright/test';
import { sampleTown } from '../../dev/google/towns/sampleTown';
import { distanceKm, isFastFood, isTrading } from '../../domain';

/** Nearby places of which Google knows everything. */
export const wellKnownPlaces = sampleTown
  .listingsAround(sampleTown.center)
  .filter(
    place =>
      isTrading(place) &&
      !isFastFood(place) &&
      place.photoCount >= 3 &&
      place.rating >= 4 &&
      place.periods?.length > 1 &&
      place.phone &&
      place.website &&
      distanceKm(sampleTown.center, place) < 1.8,
  );

/** The first is the newest. */
export const giveFavourites = (server, { uid: userId }, places) =>
  Promise.all(
    places.map(({ placeId }, age) =>
      server.db
        .favourites(userId)
        .doc(placeId)
        .set({ userId, placeId, addedAt: 1000 - age }),
    ),
  );

export const openSaved = page =>
  page.getByRole('tab', { name: 'Saved' }).click();

export async function openPlace(page, name) {
  await page
    .getByRole('button', { name })
    .filter({ hasText: name })
    .first()
    .click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export const reviewCards = page =>
  page.getByRole('list', { name: 'Reviews' }).getByRole('listitem');

export const reviewText = page =>
  page.getByRole('textbox', { name: 'In your own words' });

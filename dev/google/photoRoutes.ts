import { Router } from 'express';
import { z } from 'zod';
import { photoCharge } from './billing';
import { ApiError } from './errors';
import type { World } from './world';

/** One terracotta pixel. */
const swatch = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGM4kW0DAANuAXCC801yAAAAAElFTkSuQmCC',
  'base64',
);

const pixels = z.coerce.number().int().min(1).max(4800).optional();
const mediaQuery = z
  .object({
    maxWidthPx: pixels,
    maxHeightPx: pixels,
    skipHttpRedirect: z.stringbool().optional(),
  })
  .refine(
    query => query.maxWidthPx ?? query.maxHeightPx,
    'Give maxWidthPx or maxHeightPx.',
  );

export function photoRoutes({ town, album, conditions }: World) {
  function pictureAt({ placeId, ref }: { placeId: string; ref: string }) {
    const [edition, index = -1] = ref.split('-').map(Number);
    const listing = town.listing(placeId);
    return listing && edition === conditions.photoEdition
      ? album(listing)[index]
      : undefined;
  }

  return Router()
    .get('/v1/places/:placeId/photos/:ref/media', (request, response) => {
      const { skipHttpRedirect } = mediaQuery.parse(request.query);
      const { placeId, ref } = request.params;
      const picture = pictureAt(request.params);
      if (!picture) {
        throw new ApiError(
          400,
          'The photo resource in the request is invalid.',
        );
      }
      conditions.charges.push(photoCharge);
      const photoUri = `http://${request.host}/images/${placeId}/${ref}`;
      if (!skipHttpRedirect) {
        return response.redirect(photoUri);
      }
      // With no picture to serve, the look-up is charged but names no address, so the app shows its artwork.
      response.json({
        name: `places/${placeId}/photos/${ref}/media`,
        ...((picture.file || conditions.swatches) && { photoUri }),
      });
    })
    .get('/images/:placeId/:ref', (request, response) => {
      const picture = pictureAt(request.params);
      if (!picture) {
        response.sendStatus(403);
      } else if (picture.file) {
        response.sendFile(picture.file, { maxAge: '1h', dotfiles: 'allow' });
      } else {
        response.type('png').send(swatch);
      }
    });
}

import { Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { spendAllowance } from '../core/rateLimit';
import { allowances } from './allowances';
import { readPlaces } from './readPlaces';

export const loadPlaces = defineAction('loadPlaces', {
  async run(server, { placeIds }, { uid }) {
    const { places, retiredIds, hasGoogleFailed } = await readPlaces(
      server,
      placeIds,
      count =>
        spendAllowance(server, `loadPlaces/${uid}`, allowances.details, count),
    );
    if (hasGoogleFailed && places.length === 0) {
      throw new Refusal('googleUnavailable');
    }
    return { places, retiredIds };
  },
});

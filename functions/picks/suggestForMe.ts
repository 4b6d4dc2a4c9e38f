import { unionBy } from 'es-toolkit';
import { personalWish, pickForMe, roundCenter } from '../../domain';
import { defineAction } from '../core/feature';
import { requirePaidFeature } from '../premium/requirePaidFeature';
import { readHistory } from './readHistory';
import { readShortlist } from './readShortlist';
import { readTracedPlaces } from './readTracedPlaces';

export const suggestForMe = defineAction('suggestForMe', {
  async run(server, input, { uid, user }) {
    await requirePaidFeature(server, 'picks', user);
    const center = roundCenter(input.center);
    const history = await readHistory(server, uid);
    const diner = {
      tastes: input.tastes,
      history,
      places: await readTracedPlaces(server, uid, history.traces),
      now: server.now(),
    };
    const nearby = await readShortlist(
      server,
      uid,
      'me',
      personalWish(diner, center),
    );
    const places = unionBy(nearby, diner.places, place => place.placeId);
    return {
      cards: pickForMe({ ...diner, places }, center),
      hasHistory: history.ballots.length + history.traces.length > 0,
    };
  },
});

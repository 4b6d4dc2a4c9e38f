import { clamp } from 'es-toolkit';
import { DAY, pickTonight, roundCenter, tonightWish } from '../../domain';
import { defineAction } from '../core/feature';
import { readShortlist } from './readShortlist';

export const suggestTonight = defineAction('suggestTonight', {
  async run(server, { tastes, center, mealAt }, { uid }) {
    const now = server.now();
    const wish = tonightWish(
      tastes,
      roundCenter(center),
      clamp(mealAt, now, now + DAY),
    );
    const places = await readShortlist(server, uid, 'tonight', wish);
    return { rounds: pickTonight(places, wish) };
  },
});

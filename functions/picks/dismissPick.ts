import { defineAction } from '../core/feature';
import { requirePaidFeature } from '../premium/requirePaidFeature';

const MOST_KEPT = 500;

export const dismissPick = defineAction('dismissPick', {
  async run(server, { placeId, isDismissed }, { uid, user }) {
    await requirePaidFeature(server, 'picks', user);
    const ref = server.db.dismissals().doc(uid);
    await server.db.transaction(async tx => {
      const before = (await tx.get(ref)).data()?.places ?? [];
      const places = [
        ...(isDismissed ? [{ placeId, at: server.now() }] : []),
        ...before.filter(other => other.placeId !== placeId),
      ];
      tx.set(ref, { places: places.slice(0, MOST_KEPT) });
    });
  },
});

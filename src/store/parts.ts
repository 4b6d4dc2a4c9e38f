import { visitState } from '../visits/state';
import { safetyState } from '../safety/state';
import { reviewState } from '../reviews/state';
import { premiumState } from '../premium/state';
import { pollState } from '../polls/state';
import { planState } from '../plans/state';
import { pickState } from '../picks/state';
import { notificationState } from '../notifications/state';
import { glanceState } from '../glance/state';
import { favouriteState } from '../favourites/state';
import { chatState } from '../chat/state';
import { billState } from '../bills/state';
import { authState } from '../auth/state';
import { placeState } from '../places/state';
import { voteState } from '../votes/state';
import { deviceSchema, deviceSlice } from './device';
import { keptFeedsSchema, keptFeedsSlice } from './feeds/keptFeeds';
import { liveFeedsSlice } from './feeds/liveFeeds';
import { outboxSchema, outboxSlice } from './outbox/outboxSlice';
import { serverApi } from './server/serverApi';
import { sessionSlice } from './session';
import { statePart } from './statePart';

export const parts = {
  session: statePart(sessionSlice),
  server: statePart(serverApi),
  liveFeeds: statePart(liveFeedsSlice),
  device: statePart(deviceSlice, { per: 'device', schema: deviceSchema }),
  keptFeeds: statePart(keptFeedsSlice, {
    per: 'account',
    schema: keptFeedsSchema,
    throttle: 250,
  }),
  outbox: statePart(outboxSlice, { per: 'account', schema: outboxSchema }),
  ...authState,
  ...placeState,
  ...billState,
  ...chatState,
  ...favouriteState,
  ...glanceState,
  ...notificationState,
  ...pickState,
  ...planState,
  ...pollState,
  ...premiumState,
  ...reviewState,
  ...safetyState,
  ...visitState,
  ...voteState,
};

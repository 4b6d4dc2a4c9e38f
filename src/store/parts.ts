import { visitState } from '../visits/state';
import { premiumState } from '../premium/state';
import { planState } from '../plans/state';
import { notificationState } from '../notifications/state';
import { glanceState } from '../glance/state';
import { chatState } from '../chat/state';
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
import { momentState } from '../moments/state';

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
  ...chatState,
  ...glanceState,
  ...notificationState,
  ...momentState,
  ...planState,
  ...premiumState,
  ...visitState,
  ...voteState,
};

import { authState } from '../auth/state';
import { chatState } from '../chat/state';
import { glanceState } from '../glance/state';
import { momentState } from '../moments/state';
import { notificationState } from '../notifications/state';
import { placeState } from '../places/state';
import { planState } from '../plans/state';
import { premiumState } from '../premium/state';
import { visitState } from '../visits/state';
import { voteState } from '../votes/state';
import { deviceSchema, deviceSlice } from './device';
import { keptFeedsSchema, keptFeedsSlice } from './feeds/keptFeeds';
import { liveFeedsSlice } from './feeds/liveFeeds';
import { rekeyFirstCopies } from './feeds/rekeyFirstCopies';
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
    migrations: [rekeyFirstCopies],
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

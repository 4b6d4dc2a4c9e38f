import { z } from 'zod';
import { accountRequests, type AccountReplies } from './accounts/requests';
import { billRequests, type BillReplies } from './bills/requests';
import type { Done } from './core';
import { glanceRequests, type GlanceReplies } from './glance/requests';
import { groupRequests, type GroupReplies } from './groups/requests';
import {
  notificationRequests,
  type NotificationReplies,
} from './notifications/requests';
import { pickRequests, type PickReplies } from './picks/requests';
import { placeRequests, type PlaceReplies } from './places/requests';
import { planRequests, type PlanReplies } from './plans/requests';
import { pollRequests, type PollReplies } from './polls/requests';
import { premiumRequests, type PremiumReplies } from './premium/requests';
import { safetyRequests, type SafetyReplies } from './safety/requests';
import { visitRequests, type VisitReplies } from './visits/requests';
import { voteRequests, type VoteReplies } from './votes/requests';

/** Everything the app can ask of the server. Forms and functions check with the same schema. */
export const requests = {
  readClock: z.object({}),
  ...accountRequests,
  ...groupRequests,
  ...placeRequests,
  ...billRequests,
  ...glanceRequests,
  ...notificationRequests,
  ...pickRequests,
  ...planRequests,
  ...pollRequests,
  ...premiumRequests,
  ...safetyRequests,
  ...visitRequests,
  ...voteRequests,
};

interface Replies
  extends
    AccountReplies,
    GroupReplies,
    PlaceReplies,
    BillReplies,
    GlanceReplies,
    NotificationReplies,
    PickReplies,
    PlanReplies,
    PollReplies,
    PremiumReplies,
    SafetyReplies,
    VisitReplies,
    VoteReplies {
  readClock: Done;
}

export type ActionName = keyof typeof requests;
export type RequestOf<Name extends ActionName> = z.input<
  (typeof requests)[Name]
>;
export type CheckedRequest<Name extends ActionName> = z.output<
  (typeof requests)[Name]
>;
export type ReplyOf<Name extends ActionName> = Replies[Name];

export interface Call<Name extends ActionName = ActionName> {
  action: Name;
  input: RequestOf<Name>;
}

export interface Answer<Name extends ActionName = ActionName> {
  reply: ReplyOf<Name>;
  /** The server's time, by which a phone corrects its countdowns. */
  now: number;
}

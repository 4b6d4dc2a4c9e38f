import { type VisitReplies, visitRequests } from './visits/requests';
import { type SafetyReplies, safetyRequests } from './safety/requests';
import { type PremiumReplies, premiumRequests } from './premium/requests';
import { type PollReplies, pollRequests } from './polls/requests';
import { type PlanReplies, planRequests } from './plans/requests';
import { type PickReplies, pickRequests } from './picks/requests';
import {
  type NotificationReplies,
  notificationRequests,
} from './notifications/requests';
import { type GlanceReplies, glanceRequests } from './glance/requests';
import { type BillReplies, billRequests } from './bills/requests';
import { z } from 'zod';
import { type AccountReplies, accountRequests } from './accounts/requests';
import type { Done } from './core';
import { type GroupReplies, groupRequests } from './groups/requests';
import { type PlaceReplies, placeRequests } from './places/requests';
import { type VoteReplies, voteRequests } from './votes/requests';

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

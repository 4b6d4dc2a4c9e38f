import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import type { CollectionName } from '../../domain';
import { forgetPaymentNames } from '../bills/paymentNames';
import { changeAll, deleteAll } from '../core/batches';
import {
  forgetMailedLinks,
  forgetPurchases,
  handOverPlans,
  leaveEveryGroup,
  takeBackVisits,
  type Erasure,
} from './erasures';

type Fate =
  | Erasure
  /** It lies under `users/{uid}`. */
  | 'goesWithAccount'
  /** It knows people only by id, and an id that is in no group reads "Former member". */
  | 'staysNameless'
  | 'followsVisits'
  | 'holdsNobody';

/** What deleting an account does to each collection. The deletion runs this table, from the top. */
export const fates: Record<CollectionName, Fate> = {
  signInLinks: forgetMailedLinks,
  groups: leaveEveryGroup,
  events: handOverPlans,
  visits: takeBackVisits,
  paymentNames: forgetPaymentNames,
  messages: ({ db }, uid) =>
    changeAll(db.all('messages').where('senderId', '==', uid), (batch, ref) =>
      batch.update(ref, { senderId: null }),
    ),
  lessons: ({ db }, uid) =>
    changeAll(
      db
        .all('lessons')
        .where('voterIds', 'array-contains', uid)
        .orderBy('at', 'desc'),
      (batch, ref) =>
        batch.update(
          ref,
          'voterIds',
          FieldValue.arrayRemove(uid),
          new FieldPath('voters', uid),
          FieldValue.delete(),
        ),
    ),
  rsvps: ({ db }, uid) => deleteAll(db.all('rsvps').where('userId', '==', uid)),
  answers: ({ db }, uid) =>
    deleteAll(db.all('answers').where('userId', '==', uid)),
  reviews: ({ db }, uid) => deleteAll(db.reviews().where('userId', '==', uid)),
  // Other people's blocks hold a copy of the name.
  blocks: ({ db }, uid) =>
    deleteAll(db.all('blocks').where('blockedId', '==', uid)),
  // What they reported of others still needs looking at, and expires by itself.
  reports: ({ db }, uid) =>
    deleteAll(db.reports().where('authorId', '==', uid)),
  entitlements: forgetPurchases,
  dismissals: ({ db }, uid) => db.dismissals().doc(uid).delete(),
  preferences: ({ db }, uid) => db.preferences().doc(uid).delete(),
  users: ({ db }, uid) => db.firestore.recursiveDelete(db.users().doc(uid)),

  devices: 'goesWithAccount',
  deviceTokens: 'goesWithAccount',
  drafts: 'goesWithAccount',
  favourites: 'goesWithAccount',
  notificationSettings: 'goesWithAccount',
  readMarks: 'goesWithAccount',
  sentNotifications: 'goesWithAccount',
  shortlists: 'goesWithAccount',

  countedAnswers: 'followsVisits',
  placeTotals: 'followsVisits',

  ballots: 'staysNameless',
  dinners: 'staysNameless',
  payments: 'staysNameless',
  polls: 'staysNameless',
  splits: 'staysNameless',
  votes: 'staysNameless',

  awaitedDinners: 'holdsNobody',
  cursors: 'holdsNobody',
  decks: 'holdsNobody',
  deletedAccounts: 'holdsNobody',
  deletedGroups: 'holdsNobody',
  places: 'holdsNobody',
  rateLimits: 'holdsNobody',
};

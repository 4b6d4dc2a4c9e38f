import { accounts } from './accounts';
import { bills } from './bills';
import { defineAction, type Feature } from './core/feature';
import { glance } from './glance';
import { groups } from './groups';
import { notifications } from './notifications';
import { picks } from './picks';
import { places } from './places';
import { plans } from './plans';
import { polls } from './polls';
import { premium } from './premium';
import { reviews } from './reviews';
import { safety } from './safety';
import { legalDocuments } from './site/legalDocuments';
import { visits } from './visits';
import { votes } from './votes';

// Every answer carries the server's time, so this action has nothing to add.
const readClock = defineAction('readClock', {
  audience: 'anyone',
  async run() {},
});

const features: Feature[] = [
  { actions: [readClock], pages: legalDocuments },
  accounts,
  groups,
  places,
  bills,
  glance,
  notifications,
  picks,
  plans,
  polls,
  premium,
  reviews,
  safety,
  visits,
  votes,
];

export const actions = features.flatMap(feature => feature.actions ?? []);
export const triggers = features.flatMap(feature => feature.triggers ?? []);
export const chores = features.flatMap(feature => feature.chores ?? []);
export const pages = features.flatMap(feature => feature.pages ?? []);

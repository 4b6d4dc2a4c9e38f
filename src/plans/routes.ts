import type { GroupKey, PlanKey } from '../../domain';
import type { Screens } from '../types/navigation';
import PlanEditorScreen from './screens/PlanEditorScreen';
import PlanScreen from './screens/PlanScreen';

export type PlanRoutes = {
  /** A new plan, under `eventId` if given. If that plan exists already, it opens instead. */
  PlanEditor: GroupKey & {
    eventId?: string;
    title?: string;
    startsAt?: number;
    placeId?: string;
    /** Changes the plan that exists. */
    isEditing?: boolean;
    /** Set by the place search. */
    ownPlaceIds?: string[];
  };
  /** One date of a plan: with no day, its next. */
  Plan: PlanKey & { day?: string };
};

export const planScreens: Screens<PlanRoutes> = {
  PlanEditor: {
    component: PlanEditorScreen,
    options: { animation: 'slide_from_bottom' },
  },
  Plan: { component: PlanScreen },
};

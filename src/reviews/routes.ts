import type { Screens } from '../types/navigation';
import ReviewEditorScreen from './screens/ReviewEditorScreen';

export type ReviewRoutes = {
  /** With `stars`, they were tapped on the way here. */
  ReviewEditor: { placeId: string; stars?: number };
};

export const reviewScreens: Screens<ReviewRoutes> = {
  ReviewEditor: { component: ReviewEditorScreen },
};

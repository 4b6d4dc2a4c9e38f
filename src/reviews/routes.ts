import type { Screens } from '../types/navigation';
import ReviewEditorScreen from './screens/ReviewEditorScreen';

export type ReviewRoutes = { ReviewEditor: { placeId: string } };

export const reviewScreens: Screens<ReviewRoutes> = {
  ReviewEditor: { component: ReviewEditorScreen },
};

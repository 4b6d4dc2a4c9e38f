import type { GroupKey } from '../../domain';
import type { Screens } from '../types/navigation';
import PollEditorScreen from './screens/PollEditorScreen';

export type PollRoutes = { PollEditor: GroupKey };

export const pollScreens: Screens<PollRoutes> = {
  PollEditor: {
    component: PollEditorScreen,
    options: { animation: 'slide_from_bottom' },
  },
};

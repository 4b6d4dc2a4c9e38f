import type { GroupKey, SplitKey } from '../../domain';
import type { Screens } from '../types/navigation';
import BillScreen from './screens/BillScreen';
import NewSplitScreen from './screens/NewSplitScreen';

export type BillRoutes = {
  NewSplit: GroupKey & { dinnerId?: string };
  Bill: SplitKey;
};

export const billScreens: Screens<BillRoutes> = {
  NewSplit: { component: NewSplitScreen },
  Bill: { component: BillScreen },
};

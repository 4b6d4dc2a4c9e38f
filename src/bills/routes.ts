import type { Screens } from '../types/navigation';

export type BillRoutes = {};

export const billScreens: Screens<BillRoutes> = {};

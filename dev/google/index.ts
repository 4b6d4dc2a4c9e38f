export type { GoogleUsage } from './billing';
export type { GoogleChange, GoogleFault } from './controls';
export * from './startGoogleStandIn';
export { STAND_IN_KEY } from './world';

export type { GoogleUsage } from './billing';
export type { GoogleChange, GoogleFault } from './controls';
export * from './startGoogleStandIn';

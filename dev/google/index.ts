export * from './startGoogleStandIn';

export * from './inviteCode';
export * from './invites';
export * from './limits';
export * from './people';
export * from './presets';
export * from './records';
export * from './requests';

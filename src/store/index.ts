export type { AppThunk, RootState } from './createStore';
export { appearanceChosen, serverNow } from './device';
export * from './events';
export * from './feeds/useFeed';
export * from './hooks';
export {
  type OutboxItem,
  parcelQueued,
  parcelRemoved,
  parcelRetried,
} from './outbox/outboxSlice';
export { act, type Outcome } from './server/serverApi';
export * from './server/useAction';
export * from './server/useAnswer';
export * from './server/useRequest';
export { gather, type Source } from './source';
export * from './useIncomingLink';
export * from './useNow';

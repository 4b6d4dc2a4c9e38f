import type { DeviceToken, PushMessage } from '../../domain';

/** Answers `deadToken` when the vendor says that the token will never work again. */
export type SendPush = (
  to: Pick<DeviceToken, 'token' | 'platform'>,
  message: PushMessage,
) => Promise<'sent' | 'deadToken'>;

export interface NotificationServices {
  /** Without one, the server reads and writes nothing for notifications. */
  sendPush?: SendPush;
}

import type { TestPerson, TestServer } from '../../../dev/testing';
import { GLANCE_PATH, type GlancePass, type RequestOf } from '../../../domain';

/** Registers a phone, and gives what its surfaces would be handed. */
export async function passFor(
  { linkOrigin }: Pick<TestServer, 'linkOrigin'>,
  { call }: Pick<TestPerson, 'call'>,
  changes?: Partial<RequestOf<'registerDevice'>>,
): Promise<GlancePass> {
  const { glanceToken } = await call('registerDevice', {
    deviceId: 'phone',
    model: 'iPhone 16',
    platform: 'ios',
    ...changes,
  });
  return { endpoint: linkOrigin + GLANCE_PATH, token: glanceToken };
}

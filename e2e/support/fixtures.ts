import { test as base, expect, type TestInfo } from '@playwright/test';
import { joinStack, startTestServer, type TestServer } from '../../dev/testing';
import { runUnattended } from '../../dev/testing/runUnattended';
import type { Launch } from '../../dev/web/phone/launch';
import { launchPhone, type Phone } from './phone';

interface Fixtures {
  /** For a test that moves the clock or breaks Google: a server whose triggers and sweep wait to be run. */
  ownServer: boolean;
  server: Awaited<ReturnType<typeof joinStack>> & Partial<TestServer>;
  /** Signed in as the person, or signed out. Any console error fails the test. */
  openPhone(
    person?: { uid: string },
    options?: Pick<Launch, 'link' | 'switchedOn' | 'allowsNotifications'>,
  ): Promise<Phone>;
}

// The emulator locks whole collections, so journeys that share a database hold each other up.
// These few go through the Functions emulator and real SMTP; the rest have a database each.
const belongsOnStack = ({ title, tags }: TestInfo) =>
  title.startsWith('acceptance') || tags.includes('@stack');

export const test = base.extend<Fixtures>({
  ownServer: [false, { option: true }],

  async server({ ownServer }, provide, testInfo) {
    if (!ownServer && belongsOnStack(testInfo)) {
      const stack = await joinStack();
      await provide(stack);
      return stack.close();
    }
    const server = await startTestServer();
    const stop = ownServer ? undefined : runUnattended(server);
    await provide(server);
    await stop?.();
    await server.close();
  },

  async openPhone({ browser, server }, provide) {
    const phones: Phone[] = [];
    await provide(async (person, options) => {
      const phone = await launchPhone(browser, server, {
        uid: person?.uid,
        ...options,
      });
      phones.push(phone);
      await phone.start();
      return phone;
    });
    const faults = phones.flatMap(phone => phone.faults);
    await Promise.all(phones.map(phone => phone.close()));
    expect(faults, 'errors in the console').toEqual([]);
  },
});

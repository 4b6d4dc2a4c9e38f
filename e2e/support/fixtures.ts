import { test as base, expect } from '@playwright/test';
import { joinStack, startTestServer, type TestServer } from '../../dev/testing';
import type { Launch } from '../../dev/web/phone/launch';
import { launchPhone, type Phone } from './phone';

interface Fixtures {
  /** For a test that moves the clock or breaks Google: a server that no other test shares. */
  ownServer: boolean;
  server: Awaited<ReturnType<typeof joinStack>> & Partial<TestServer>;
  /** Signed in as the person, or signed out. Any console error fails the test. */
  openPhone(
    person?: { uid: string },
    options?: Pick<Launch, 'link' | 'switchedOn' | 'allowsNotifications'>,
  ): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  ownServer: [false, { option: true }],

  async server({ ownServer }, provide) {
    const server = await (ownServer ? startTestServer() : joinStack());
    await provide(server);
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

import type { Browser, ConsoleMessage } from '@playwright/test';
import { origins } from '../../dev/addresses';
import type { Signal, Switch } from '../../dev/standIns/controls';
import type { TestServer } from '../../dev/testing';
import { phonePath, type Launch } from '../../dev/web/phone/launch';

export const phoneSizes = {
  small: { width: 320, height: 568 },
  usual: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

// The browser logs every refusal and every request made offline. Of those, only a crash of our own server is a fault.
function isFault(message: ConsoleMessage) {
  const text = message.text();
  return text.startsWith('Failed to load resource')
    ? text.includes('status of 5') && message.location().url.endsWith('/api')
    : message.type() === 'error' &&
        !text.includes('Could not reach Cloud Firestore');
}

// The app's own files are on the phone, so they load offline too.
const isOffThePhone = (url: URL) => url.origin !== origins.preview;

/** The app in a browser context of its own. */
export async function launchPhone(
  browser: Browser,
  { address, center }: Pick<TestServer, 'address' | 'center'>,
  launch: Partial<Launch>,
) {
  const context = await browser.newContext({ viewport: phoneSizes.usual });
  const page = await context.newPage();
  const faults: string[] = [];
  page.on('pageerror', error => faults.push(error.stack ?? error.message));
  page.on(
    'console',
    message => isFault(message) && faults.push(message.text()),
  );

  const started = () =>
    page.locator('#root [role]').first().waitFor({ state: 'attached' });
  const set = (name: Switch, isOn: boolean) =>
    page.evaluate(args => window.phone.controls.set(...args), [
      name,
      isOn,
    ] as const);
  const send = (signal: Signal, text: string) =>
    page.evaluate(args => window.phone.controls.send(...args), [
      signal,
      text,
    ] as const);

  return {
    page,
    faults,
    set,
    send,
    async start() {
      await page.goto(
        origins.preview +
          phonePath({
            name: 'phone',
            server: address,
            position: center,
            ...launch,
          }),
      );
      await started();
    },
    async restart() {
      await page.reload();
      await started();
    },
    async setOffline(isOffline: boolean) {
      await (isOffline
        ? context.route(isOffThePhone, route =>
            route.abort('internetdisconnected'),
          )
        : context.unroute(isOffThePhone));
      await set('offline', isOffline);
    },
    /** Firestore's listeners get no request through, for good unless `until` is given. */
    holdListeners: (until?: Promise<unknown>) =>
      page.route(/Listen\/channel/, route =>
        until?.then(() => route.fallback()),
      ),
    openLink: (url: string) => send('link', url),
    scan: (text: string) => send('scan', text),
    deny: (permission: 'location' | 'camera') =>
      set(`${permission}Denied`, true),
    /** What the app opened or shared, oldest first. */
    log: () => page.evaluate(() => window.phone.controls.read().log),
    close: () => context.close(),
  };
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

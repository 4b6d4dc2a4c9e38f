import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SECOND } from '../../domain';

const TOUCH_SIZE = 44;

const controlRoles = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and this mode saves opening a second page for each check.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // About a desktop keyboard: a phone's screen reader scrolls by itself.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} in ${node.html}`),
    );
}

const smallControls = (page: Page) =>
  controlRoles
    .map(role => page.getByRole(role))
    .reduce((all, controls) => all.or(controls))
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < least,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `“${ariaLabel ?? textContent}” is only ${offsetWidth} by ${offsetHeight} pt`,
          ),
      TOUCH_SIZE,
    );

export const accessFindings = async (page: Page) => [
  ...(await seriousFindings(page)),
  ...(await smallControls(page)),
];

/** Axe finds nothing serious (names and contrast included), and every control fits a thumb. It waits out a fade. */
export const expectAccessible = (page: Page) =>
  expect
    .poll(() => accessFindings(page), { intervals: [SECOND, 5 * SECOND] })
    .toEqual([]);

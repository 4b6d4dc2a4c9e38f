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

const axeOn = (page: Page) =>
  new AxeBuilder({ page })
    // The app has no frames, and this mode saves opening a second page for each check.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });

async function seriousFindings(axe: AxeBuilder) {
  const { violations } = await axe.analyze();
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
  // That rule is about a desktop keyboard: a phone's screen reader scrolls by itself.
  ...(await seriousFindings(
    axeOn(page).disableRules('scrollable-region-focusable'),
  )),
  ...(await smallControls(page)),
];

export const contrastFindings = (page: Page) =>
  seriousFindings(axeOn(page).withRules('color-contrast'));

/** Axe finds nothing serious (names and contrast included), and every control fits a thumb. It waits out a fade. */
export const expectAccessible = (page: Page) =>
  expect
    .poll(() => accessFindings(page), { intervals: [SECOND, 5 * SECOND] })
    .toEqual([]);

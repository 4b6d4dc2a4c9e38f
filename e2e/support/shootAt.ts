import { shoot } from './shoot';

/** Waits until those words are on screen and have stopped moving. */
export async function shootAt(phone, words, name) {
  const shown = phone.page.getByText(words).filter({ visible: true }).last();
  await (await shown.elementHandle()).waitForElementState('stable');
  await shoot(phone, name);
}

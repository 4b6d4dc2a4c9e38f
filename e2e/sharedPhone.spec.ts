import { button, tap } from './steps/controls';
import {
  answerProviderAs,
  askToSignOut,
  leaveBallotUnsent,
} from './steps/signIn';
import { enterVote, GROUP_NAME, topCard, voteAmong } from './steps/voting';
import { expect, test } from './support';

test('a second person on the same phone sees and sends nothing of the first’s @stack', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  await server.group([maya], { name: 'Surprise party' });
  const vote = await voteAmong(server, [maya, jonas]);
  const phone = await openPhone(maya, { allowsNotifications: true });
  const { page } = phone;
  const stored = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await expect.poll(stored).toContain('Surprise party');
  const outside = () =>
    page.evaluate(() => ({
      widget: window.widget?.heading,
      notes: window.phone.tray.read().length,
      reminders: window.phone.tray.scheduledIds().length,
    }));
  await page.evaluate(() => {
    window.phone.surfaces.watch(glance => (window.widget = glance));
  });
  await expect.poll(outside).toMatchObject({ widget: GROUP_NAME });
  await leaveBallotUnsent(phone, vote.names);
  await page.evaluate(() => {
    const note = { title: 'Surprise party', body: '', link: '' };
    window.phone.tray.show({ ...note, id: 'shown' });
    window.phone.tray.schedule({ ...note, id: 'due' }, Date.now() + 3_600_000);
  });

  const dialog = await askToSignOut(phone);
  await expect(dialog).toContainText('1 item hasn’t been sent yet');
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Continue with Apple')).toBeVisible();
  expect(await stored()).not.toContain(maya.uid);
  expect(await stored()).not.toContain(GROUP_NAME);
  await expect
    .poll(outside)
    .toEqual({ widget: 'Tallyfork', notes: 0, reminders: 0 });

  await phone.setOffline(false);
  await answerProviderAs(phone, jonas);
  await tap(page, 'Continue with Apple');
  await enterVote(page);
  await expect(topCard(page)).toContainText(vote.names[0]);
  await expect(page.getByText('Surprise party')).toHaveCount(0);
  expect(await stored()).not.toContain('Surprise party');
  expect(await vote.stored.ballots()).toEqual([]);
});

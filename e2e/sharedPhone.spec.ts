import {
  answerProviderAs,
  askToSignOut,
  button,
  leaveBallotUnsent,
} from './steps/signIn';
import { enterVote, GROUP_NAME, topCard, voteAmong } from './steps/voting';
import { expect, test } from './support';

test('a second person on the same phone sees and sends nothing of the first’s', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  await server.group([maya], { name: 'Surprise party' });
  const vote = await voteAmong(server, [maya, jonas]);
  const phone = await openPhone(maya);
  const { page } = phone;
  const stored = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await expect.poll(stored).toContain('Surprise party');
  await leaveBallotUnsent(phone, vote.names);

  const dialog = await askToSignOut(phone);
  await expect(dialog).toContainText('1 item hasn’t been sent yet');
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await expect(button(phone, 'Continue with Apple')).toBeVisible();
  expect(await stored()).not.toContain(maya.uid);
  expect(await stored()).not.toContain(GROUP_NAME);

  await phone.setOffline(false);
  await answerProviderAs(phone, jonas);
  await button(phone, 'Continue with Apple').click();
  await enterVote(page);
  await expect(topCard(page)).toContainText(vote.names[0]);
  await expect(page.getByText('Surprise party')).toHaveCount(0);
  expect(await stored()).not.toContain('Surprise party');
  expect(await vote.stored.ballots()).toEqual([]);
});

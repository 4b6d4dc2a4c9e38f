import { range } from 'es-toolkit';
import { allergens, DAY, HOUR, MEMBER_LIMIT, SECOND } from '../../domain';
import { button, heading } from '../steps/controls';
import {
  confirm,
  drag,
  enterVote,
  GROUP_NAME,
  tapThrough,
  topCard,
  voteAmong,
  winnerButton,
  words,
} from '../steps/voting';
import { expect, shoot, test } from '../support';

const crew = [
  { name: 'Maya', tastes: { cuisines: ['italian', 'japanese'] } },
  { name: 'Jonas', tastes: { cuisines: ['italian', 'burgers'] } },
  {
    name: 'Priya',
    tastes: { cuisines: ['indian', 'thai'], allergens: ['shellfish'] },
  },
  { name: 'Sam', tastes: { cuisines: ['mexican', 'pizza'] } },
  { name: 'Alex', tastes: { cuisines: ['japanese'] } },
];

async function crewVoting(
  server,
  openPhone,
  { diners = crew, size = diners.length, ...changes } = {},
) {
  const people = await Promise.all(diners.slice(0, size).map(server.person));
  const vote = await voteAmong(server, people, {
    center: server.center,
    ...changes,
  });
  const phone = await openPhone(people[0]);
  await enterVote(phone.page);
  async function shootAt(text: string | RegExp, name: string) {
    await expect(words(phone.page, text).first()).toBeVisible();
    await shoot(phone, `vote-${name}`);
  }
  return { people, vote, phone, page: phone.page, shootAt };
}

// The reveal would move on before its pictures were taken, so its timers are rung by hand.
const holdTheReveal = page =>
  page.evaluate(() => {
    const { setTimeout: start } = window;
    window.held = [];
    window.setTimeout = (ring, delay) =>
      [1200, 3200].includes(delay)
        ? -window.held.push(ring)
        : start(ring, delay);
  });

test.describe('in motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the swipe ballot', async ({ server, openPhone }) => {
    const { vote, phone, page, shootAt } = await crewVoting(server, openPhone);
    await tapThrough(page, vote.names.slice(0, 1), 0);
    await shootAt('Ballots aren’t secret', 'swipe');
    await topCard(page).click();
    await shootAt(vote.cards[1].address, 'place');
    await button(page, 'Back').click();
    await drag(topCard(page), 115);
    await shoot(phone, 'vote-swipe-yes');
    await page.mouse.up();
    await vote.change({ widenedToKm: 4 });
    await shootAt('Few matched', 'swipe-widened');
    await tapThrough(page, vote.names.slice(2), 1, 4);
    await shootAt('Submit ballot', 'review');
    await phone.setOffline(true);
    await button(page, 'Submit ballot').click();
    await shootAt('Not counted yet', 'not-counted-yet');
  });
});

test('the rank ballot', async ({ server, openPhone }) => {
  const { page, shootAt } = await crewVoting(server, openPhone, {
    mode: 'rank',
    mealAt: Date.now() + DAY,
  });
  await shootAt('Drag your favourite', 'rank');
  await button(page, 'Submit ranking').click();
  await shootAt('9 points', 'results-rank');
});

test('a tie, the draw and the winner', async ({ server, openPhone }) => {
  const { people, vote, page, shootAt } = await crewVoting(server, openPhone);
  const likes = [
    [0, 1, 2],
    [0, 1, 3],
    [0, 2, 4],
    [1, 3, 5],
  ];
  await Promise.all(
    likes.map((liked, seat) => vote.cast(people[seat], vote.yesTo(...liked))),
  );
  await shootAt('4 of 5 voted', 'results-tie');
  await button(page, 'Settle It').click();
  await shootAt('Settle it now?', 'settle-confirm');

  await holdTheReveal(page);
  await button(page, 'Yes, settle it').click();
  await shootAt('Settling it…', 'draw');
  await page.evaluate(() => window.held[0]());
  await shootAt('Settled!', 'draw-landed');
  await button(page, 'See the winner').click();
  await shootAt('We have a winner', 'winner');

  await people[2].call('announceOnMyWay', {
    groupId: vote.key.groupId,
    dinnerId: vote.key.voteId,
  });
  await button(page, /^No table/).click();
  await shootAt('Switch to', 'runner-up-confirm');
  await button(page, 'Switch').click();
  await expect(words(page, 'We have a new winner')).toBeVisible();
  await button(page, 'On my way').click();
  await shootAt('are on the way', 'runner-up');
  await button(page, /^Show all/).click();
  await shootAt('Final standings', 'final-standings');
  await server.db
    .dinners(vote.key.groupId)
    .doc(vote.key.voteId)
    .update({ mealAt: Date.now() - HOUR });
  await words(page, 'We have a new winner').scrollIntoViewIfNeeded();
  await shootAt('set off earlier', 'at-the-table');
});

test.describe('a full table with long names and every allergy', () => {
  const diners = range(MEMBER_LIMIT).map(seat => ({
    name: `Κωνσταντίνα Παπαδοπούλου-Χατζηγιάννη ${seat}`,
    tastes: {
      cuisines: ['thai'],
      allergens: [allergens[seat % allergens.length]],
    },
  }));
  const longNames = {
    0: { name: 'Παραδοσιακό Μεζεδοπωλείο και Ουζερί «Η Ωραία Θεσσαλονίκη»' },
    1: { name: 'Οινομαγειρείο «Τα Πέντε Αδέλφια της Καλαμαριάς»' },
  };

  test('swipes, ties and draws', async ({ server, openPhone }) => {
    const { people, vote, page, shootAt } = await crewVoting(
      server,
      openPhone,
      { diners },
    );
    await vote.changeCards(longNames);
    await vote.change({ widenedToKm: 4 });
    await shootAt('Few matched', 'full-swipe');
    await Promise.all(
      people
        .slice(0, -2)
        .map((person, seat) =>
          vote.cast(
            person,
            seat % 9 === 8 ? { satOut: true } : vote.yesTo(0, 1, seat % 7),
          ),
        ),
    );
    await shootAt('48 of 50 voted', 'full-results');
    await button(page, /^48 of 50 voted/).click();
    await shootAt('Still to vote', 'full-voters');
    await button(page, 'Close').click();
    await holdTheReveal(page);
    await people[0].call('settleVote', vote.key);
    await heading(page, 'Settling it…').waitFor();
    await page.evaluate(() => window.held[0]());
    await shootAt('Settled!', 'full-draw');
    await button(page, 'See the winner').click();
    await shootAt('We have a winner', 'full-winner');
  });

  test('ranks', async ({ server, openPhone }) => {
    const { vote, shootAt } = await crewVoting(server, openPhone, {
      diners,
      size: allergens.length,
      mode: 'rank',
    });
    await vote.changeCards(longNames);
    await shootAt(longNames[0].name, 'full-rank');
  });
});

test('a couple’s tie', async ({ server, openPhone }) => {
  const { people, vote, shootAt } = await crewVoting(server, openPhone, {
    size: 2,
    mealAt: Date.now() + DAY,
  });
  await Promise.all(
    people.map((person, seat) => vote.cast(person, vote.yesTo(seat))),
  );
  await shootAt('Leave it to luck?', 'winner-tied');
  await vote.change({ starterId: people[1].uid });
  await shootAt('Jonas may still draw lots', 'winner-tied-waiting');
});

test('a vote with no ballots', async ({ server, openPhone }) => {
  const { vote, page, shootAt } = await crewVoting(server, openPhone, {
    size: 1,
  });
  await button(page, 'Sit this one out').click();
  await shootAt('It’s just you so far', 'alone');
  await confirm(page, 'Cancel', 'Live results');
  await shootAt('0 of 1 voted', 'results-empty');
  await button(page, 'Close now').click();
  await shootAt('Close the vote now?', 'close-confirm');
  await vote.change({ deadline: Date.now() - SECOND });
  await shootAt('We have a winner', 'winner-too-late');
});

test('a vote with no ballot to show', async ({ server, openPhone }) => {
  const { vote, page, shootAt } = await crewVoting(server, openPhone, {
    size: 3,
  });
  await expect(heading(page, vote.names[0])).toBeVisible();
  await vote.change({ status: 'building', createdAt: Date.now() });
  await shootAt('Dealing your ballot', 'building');
  await vote.change({
    status: 'failed',
    failure: { cause: 'noMatch', loosen: 'rating' },
  });
  await shootAt('No places match', 'failed');
  await server.db.votes(vote.key.groupId).doc(vote.key.voteId).delete();
  await shootAt('This vote is no longer here', 'gone');
});

test('a result that has not reached the phone', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya', 'Jonas');
  const vote = await voteAmong(server, people);
  await people[0].call('closeVote', vote.key);
  const phone = await openPhone(people[1]);
  const { page } = phone;
  await button(page, new RegExp(`^${GROUP_NAME}`)).click();
  const result = winnerButton(page, await vote.winnerName());
  await result.waitFor();
  await shoot(phone, 'votes-decided');

  await phone.holdListeners();
  await result.click();
  await shoot(phone, 'vote-loading');
  await phone.setOffline(true);
  await expect(heading(page, 'No connection')).toBeVisible();
  await shoot(phone, 'vote-offline');
});

import { range } from 'es-toolkit';
import { freshId } from '../../dev/testing';
import { makePlan } from '../../dev/testing/fixtures/makePlan';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { postPoll } from '../../dev/testing/polls';
import { grantPremium } from '../../dev/testing/premium';
import { storeMessages } from '../../dev/testing/storeMessages';
import { MEMBER_LIMIT } from '../../domain';
import { tab, tap } from '../steps/controls';
import { groupRow } from '../steps/groups';
import { pastDinner } from '../steps/visits';
import { shoot, test } from '../support';
import { shootAt } from '../support/shootAt';

const GROUP = 'Donaudampfschifffahrtskapitänsstammtisch';
const PLACES = [
  'Παραδοσιακό Μεζεδοπωλείο και Ουζερί «Η Ωραία Θεσσαλονίκη»',
  'Ψητοπωλείοκρεατοταβερνομεζεδοπωλείοτσιπουράδικο',
];

test('a full group with the longest names', async ({ server, openPhone }) => {
  const people = await server.people(
    'Κωνσταντίνα Παπαδοπούλου-Χατζηγεωργίου',
    'Wolfeschlegelsteinhausenbergerdorffvoral',
    ...range(2, MEMBER_LIMIT).map(seat => `Αλέξανδρος ${seat}`),
  );
  const [me, payer, ...others] = people;
  const group = await server.group(people, { name: GROUP });
  const groupId = group.id;
  const vote = await openVoteIn(server, groupId, me);
  const cards = (await vote.stored.deck()).cards.map((card, position) => ({
    ...card,
    name: PLACES[position % PLACES.length],
  }));
  await server.db.decks(groupId).doc(vote.key.voteId).update({ cards });
  for (const { placeId, name } of cards) {
    await server.db.places().doc(placeId).update({ name });
  }
  const { placeId } = cards[1];
  const plan = await makePlan(server, groupId, payer, {
    title: GROUP,
    placeId,
  });
  await plan.dateAt(0).answer(payer, 'going');
  const table = await pastDinner(server, group, placeId, 9, others);
  await table.went(payer, {
    busy: 'moderate',
    noise: 2,
    costPerPerson: 12_550,
  });
  await grantPremium(server, payer);
  await payer.call('createSplit', {
    groupId,
    splitId: freshId(),
    terms: {
      mode: 'equal',
      total: 987_654,
      tipPct: 10,
      currency: 'EUR',
      userIds: group.memberIds,
    },
  });
  const poll = await postPoll(server, payer, group, {
    options: [GROUP, 'Παρασκευή'],
  });
  await poll.answer(0, ...others);
  await storeMessages(server, groupId, [
    { senderId: payer.uid, body: PLACES[1], at: Date.now() },
  ]);

  const phone = await openPhone(me);
  const { page } = phone;
  await shootAt(phone, 'Your turn', 'full-home');
  await tap(page, /^You owe/);
  await shootAt(phone, 'Shares', 'full-bill');
  await tap(page, 'Back');
  await groupRow(page, GROUP).click();
  for (const [name, words] of [
    ['Chat', 'Παρασκευή'],
    ['Plans', '1 going'],
    ['Memory', 'Go again'],
    ['Members', 'Every seat'],
  ]) {
    await tab(page, name).click();
    await shootAt(phone, words, `full-${name.toLowerCase()}`);
  }
  await tab(page, 'Votes').click();
  await tap(page, 'Go to the vote');
  await shootAt(phone, 'Ballots aren’t secret', 'full-ballot');
  await Promise.all(
    [me, ...others.slice(0, 9)].map((person, seat) =>
      vote.cast(person, vote.yesTo(0, 1, 2 + (seat % 3))),
    ),
  );
  await shootAt(phone, '10 of 50 voted', 'full-results');
  await me.call('closeVote', vote.key);
  await shootAt(phone, 'We have a winner', 'full-winner');
});

test('lists that are slow, and then cannot load', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya', 'Jonas');
  await server.group(people);
  const phone = await openPhone(people[0]);
  const { page } = phone;
  await groupRow(page).waitFor();
  await phone.holdListeners();

  for (const state of ['loading', 'not-loaded']) {
    await phone.set('offline', state === 'not-loaded');
    await groupRow(page).click();
    for (const name of ['Votes', 'Chat', 'Memory']) {
      await tab(page, name).click();
      await shoot(phone, `${name.toLowerCase()}-${state}`);
    }
    await tap(page, 'Back');
    await tab(page, 'Saved').click();
    await shoot(phone, `saved-${state}`);
    await tab(page, 'Home').click();
  }
});

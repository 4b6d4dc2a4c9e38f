import {
  eventually,
  headlessPhone,
  startTestServer,
} from '../../../dev/testing';
import { openVote } from '../../../dev/testing/fixtures/openVote';
import { HOUR, withSwipe } from '../../../domain';
import { groupForgotten } from '../../store/events';
import { openSession } from '../../store/openSession';
import { copyDraftsToServer } from './copyDrafts';
import {
  castBallot,
  reviseDraft,
  setDraftAside,
  takeInDraft,
} from './draftActions';

let server;
let session;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => session.close());
afterAll(() => server.close());

async function mayaAfterOneSwipe() {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const opened = await openVote(server, [maya, jonas]);
  const vote = await opened.stored.vote();
  session = await openSession(
    headlessPhone(await maya.backend()).services,
    maya.uid,
  );
  const { dispatch, getState } = session.store;
  dispatch(
    reviseDraft(vote, (draft, now) =>
      withSwipe(draft, vote.placeIds[0], true, now),
    ),
  );
  return {
    ...opened,
    maya,
    vote,
    dispatch,
    onPhone: () => getState().drafts.byVote[vote.id],
    onServer: () => server.db.drafts(maya.uid).doc(vote.id).get(),
  };
}

test('a draft that has not changed is copied to the server only once', async () => {
  const { dispatch, onServer, placeIds } = await mayaAfterOneSwipe();
  await dispatch(copyDraftsToServer());
  const copy = await onServer();
  expect(copy.data().swipes).toEqual({ [placeIds[0]]: true });

  await copy.ref.delete();
  await dispatch(copyDraftsToServer());

  expect((await onServer()).exists).toBe(false);
});

test('a draft that was given up is not brought back by its copy, which is then removed', async () => {
  const { dispatch, onPhone, onServer, vote } = await mayaAfterOneSwipe();
  await dispatch(copyDraftsToServer());

  dispatch(setDraftAside(vote));
  dispatch(takeInDraft(vote, (await onServer()).data()));
  await dispatch(copyDraftsToServer());

  expect(onPhone().isSetAside).toBe(true);
  expect((await onServer()).exists).toBe(false);
});

test('a changed ballot replaces one that a fast clock stamped', async () => {
  const { dispatch, maya, vote, cast, yesTo, stored } =
    await mayaAfterOneSwipe();
  const earlier = { choice: yesTo(0), castAt: Date.now() + HOUR };
  await cast(maya, earlier.choice, earlier.castAt);

  dispatch(castBallot(vote, yesTo(1), earlier));

  await eventually(async () =>
    expect(await stored.ballots()).toMatchObject([yesTo(1)]),
  );
});

test('forgetting a group drops its drafts', async () => {
  const { dispatch, onPhone, vote } = await mayaAfterOneSwipe();
  dispatch(groupForgotten({ groupId: 'another' }));
  expect(onPhone()).toBeDefined();

  dispatch(groupForgotten({ groupId: vote.groupId }));

  expect(onPhone()).toBeUndefined();
});

import { legalPages, whatDeletionDoes, whatIsStored } from '../../domain';
import { legalDocuments } from './legalDocuments';

const operator = { name: 'Fish & <Co>', email: 'help@example.com' };

function load({ path }) {
  const response = {
    set: () => response,
    type: () => response,
    send: jest.fn(),
  };
  legalDocuments
    .find(page => page.path === path)
    .serve({ operator }, {}, response);
  return response.send.mock.lastCall[0];
}

test.each(Object.values(legalPages))(
  '$title names the operator, as text, and where to write',
  page => {
    expect(load(page)).toContain('Fish &amp; &lt;Co&gt; runs Tallyfork');
    expect(load(page)).not.toContain('<Co>');
    expect(load(page)).toContain('href="mailto:help@example.com"');
  },
);

test.each([
  ['privacy', whatIsStored],
  ['deletion', whatDeletionDoes],
])('the %s page says all that the app says', (name, lists) => {
  for (const [, , detail] of lists.flatMap(({ facts }) => facts)) {
    expect(load(legalPages[name])).toContain(detail);
  }
});

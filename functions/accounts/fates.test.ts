import { collections } from '../../domain';
import { fates } from './fates';

test('every collection says what deleting an account does to it', () => {
  expect(Object.keys(fates).sort()).toEqual(Object.keys(collections).sort());
});

test.each(Object.keys(fates).filter(name => fates[name] === 'goesWithAccount'))(
  '%s lies under the account that it goes with',
  name => {
    expect(collections[name]('maya').path).toBe(`users/maya/${name}`);
  },
);

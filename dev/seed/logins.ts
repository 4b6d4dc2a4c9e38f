import type { Tastes } from '../../domain';

export const TEST_DOMAIN = 'tallyfork.test';

const login = (uid: string, name: string, tastes: Partial<Tastes>) => ({
  uid,
  name,
  email: `${uid}@${TEST_DOMAIN}`,
  tastes,
});

export const logins = {
  maya: login('maya', 'Maya', { cuisines: ['italian', 'japanese', 'thai'] }),
  jonas: login('jonas', 'Jonas', {
    cuisines: ['burgers', 'mexican', 'korean'],
  }),
  priya: login('priya', 'Priya', {
    cuisines: ['indian', 'middle eastern', 'vegetarian'],
    diets: ['vegan'],
  }),
  sam: login('sam', 'Sam', {
    cuisines: ['pizza', 'mexican', 'barbecue'],
    allergens: ['shellfish'],
    defaultPrice: 1,
  }),
  alex: login('alex', 'Alex', {
    cuisines: ['japanese', 'vietnamese', 'french'],
    defaultPrice: 3,
  }),
};

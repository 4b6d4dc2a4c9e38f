import { allergens, cuisines, diets } from '../../../domain';
import { OWNER, SIGNED_IN, type Rows } from '../testing/row';
import { user } from '../testing/world';

export const rows: Rows = {
  users: {
    path: uid => `users/${uid}`,
    record: user,
    change: { displayName: 'Maya' },
    get: OWNER,
    update: OWNER,
    refusedUpdates: {
      'a blank name': { fields: { displayName: '  ' } },
      'a name of 41 characters': { fields: { displayName: 'x'.repeat(41) } },
      'granting oneself Premium': { fields: { premiumUntil: 9e12 } },
    },
  },

  preferences: {
    path: uid => `preferences/${uid}`,
    record: userId => ({
      userId,
      cuisines: ['thai'],
      diets: [],
      allergens: [],
      defaultPrice: 2,
    }),
    change: { cuisines, diets, allergens, defaultPrice: 4 },
    get: OWNER,
    create: SIGNED_IN,
    update: OWNER,
    refusedCreates: {
      'an unknown cuisine': { fields: { cuisines: ['martian'] } },
      'a cuisine listed twice': { fields: { cuisines: ['thai', 'thai'] } },
      'an unknown diet': { fields: { diets: ['paleo'] } },
      'an unknown allergen': { fields: { allergens: ['dust'] } },
      'a price of 5': { fields: { defaultPrice: 5 } },
    },
  },
};

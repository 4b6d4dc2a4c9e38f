import { Refusal, roundCenter } from '../../domain';
import { defineAction } from '../core/feature';
import { allowances } from './allowances';

const MATCHES_SHOWN = 5;

export const findAddress = defineAction('findAddress', {
  limit: allowances.addresses,
  async run({ google }, { text }) {
    const matches = await google.geocode(text);
    if (matches.length === 0) {
      throw new Refusal('addressNotFound');
    }
    return {
      matches: matches
        .slice(0, MATCHES_SHOWN)
        .map(({ label, center }) => ({ label, center: roundCenter(center) })),
    };
  },
});

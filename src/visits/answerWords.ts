import { compact } from 'es-toolkit';
import {
  formatAmount,
  type BusyLevel,
  type NoiseLevel,
  type VisitAnswers,
} from '../../domain';

export const busyWords: Record<BusyLevel, string> = {
  quiet: 'Quiet',
  moderate: 'Moderate',
  packed: 'Packed',
};

export const noiseWords: Record<NoiseLevel, string> = {
  1: 'Calm',
  2: 'Lively',
  3: 'Loud',
};

export const costWords = (amount: number, currency: string) =>
  formatAmount(amount, currency, { short: true });

/** "Packed · Lively · $25 each", or nothing when every part was skipped. */
export const answerWords = ({
  busy,
  noise,
  costPerPerson,
  currency,
}: VisitAnswers) =>
  compact([
    busy && busyWords[busy],
    noise && noiseWords[noise],
    costPerPerson &&
      currency &&
      `${costWords(costPerPerson, currency)}\u00a0each`,
  ]).join(' · ');

import type { ReplyOf } from '../../domain';
import { isPassing } from '../api/problems';
import type { Receipt } from '../services/billing';
import { act, type AppThunk, type Outcome } from '../store';
import { receiptAnswered, receiptReceived } from './state';

export type Redemption = Outcome<ReplyOf<'redeemReceipt'>>;

/** Hands receipts to the server. The outcome is the best news: a live subscription, else a problem, else none in force. */
export const redeemReceipts =
  (receipts: Receipt[]): AppThunk<Promise<Redemption>> =>
  async dispatch => {
    receipts.forEach(receipt => dispatch(receiptReceived(receipt)));
    const outcomes: Redemption[] = [];
    for (const receipt of receipts) {
      const outcome = await dispatch(act('redeemReceipt', { receipt }));
      const { problem } = outcome;
      if (!problem || !(isPassing(problem) || problem.reason === 'tooOften')) {
        dispatch(receiptAnswered(receipt));
      }
      outcomes.push(outcome);
    }
    return (
      outcomes.find(({ reply }) => reply?.isInForce) ??
      outcomes.find(({ problem }) => problem) ?? { reply: { isInForce: false } }
    );
  };

export const redeemUnanswered =
  (): AppThunk<Promise<Redemption>> => (dispatch, getState) =>
    dispatch(redeemReceipts(getState().receipts.unanswered));

import { sortBy } from 'es-toolkit';
import { View } from 'react-native';
import { formatAmount, personIn, type Share } from '../../../domain';
import { Card, FirstFew, SectionHeader, Stack } from '../../components';
import { useUserId } from '../../store';
import { progressWords } from '../billWords';
import { ShareRow } from '../ShareRow';
import type { Bill } from './useBill';
import { useMarkShare } from './useMarkShare';

function statusOf({ userId, amount, paid }: Share, { split, payments }: Bill) {
  if (userId === split.creatorId) {
    return 'Paid the restaurant';
  }
  if (amount === 0) {
    return 'Nothing to pay';
  }
  if (!paid) {
    return 'Not paid yet';
  }
  const mark = payments.find(payment => payment.userId === userId);
  return mark?.markedBy === split.creatorId
    ? 'Payment received'
    : 'Marked paid';
}

export function Shares({ bill }: { bill: Bill }) {
  const { group, split } = bill;
  const myId = useUserId();
  const mark = useMarkShare(bill);
  const mayMark = ({ userId }: Share) =>
    split.debtorIds.includes(userId) &&
    [userId, split.creatorId].includes(myId);
  const payeeThenMe = sortBy(split.shares, [
    share => Number(share.userId !== split.creatorId),
    share => Number(share.userId !== myId),
  ]);
  return (
    <>
      <SectionHeader title="Shares" aside={progressWords(split)} />
      <Card gap="sm">
        <FirstFew items={payeeThenMe} count={8}>
          {shares => (
            <Stack role="list" aria-label="Shares">
              {shares.map(share => (
                <View key={share.userId} role="listitem">
                  <ShareRow
                    person={personIn(group, share.userId)}
                    figure={formatAmount(share.amount, split.currency)}
                    status={statusOf(share, bill)}
                    tone="success"
                    isTicked={share.paid}
                    onToggle={
                      mayMark(share)
                        ? () => mark(share.userId, !share.paid)
                        : undefined
                    }
                  />
                </View>
              ))}
            </Stack>
          )}
        </FirstFew>
      </Card>
    </>
  );
}

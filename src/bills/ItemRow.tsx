import type { ReactNode } from 'react';
import { listWords, namesOf, type BillItem, type Group } from '../../domain';
import { useNameOf } from '../groups/useNameOf';
import { useUserId } from '../store';
import { AmountRow } from './AmountRow';

const MOST_NAMED = 6;

type Props = Pick<BillItem, 'userIds'> & {
  group: Group;
  title: string;
  figure: string;
  /** How many share the whole bill. */
  headcount: number;
  trailing?: ReactNode;
};

export function ItemRow({ group, userIds, headcount, ...row }: Props) {
  const myId = useUserId();
  const nameOf = useNameOf(group);

  function whoHadIt() {
    if (userIds.length > 1 && userIds.length === headcount) {
      return 'Everyone';
    }
    return userIds.length > MOST_NAMED
      ? namesOf(group, userIds, { id: myId, called: 'You' })
      : listWords(userIds.map((id, at) => nameOf(id, at ? 'you' : 'You')));
  }

  return <AmountRow {...row} subtitle={whoHadIt() || 'Nobody yet'} />;
}

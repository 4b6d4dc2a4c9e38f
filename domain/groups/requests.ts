import { z } from 'zod';
import { idSchema, textSchema } from '../core';
import { groupTypes } from './records';

export const groupKeySchema = z.object({ groupId: idSchema });

export type GroupKey = z.infer<typeof groupKeySchema>;

export const groupNameSchema = textSchema(40, 'Give the group a name');

export const groupRequests = {
  /** The phone makes the id, so a repeated request makes no second group. */
  createGroup: groupKeySchema.extend({
    name: groupNameSchema,
    type: z.enum(groupTypes),
  }),
  joinGroup: z.object({ code: z.string().max(1000) }),
};

export interface GroupReplies {
  createGroup: GroupKey;
  joinGroup: GroupKey;
}

export const groupRefusals = {
  notMember: 'You’re no longer in this group.',
  inviteNotValid: 'Invite not valid',
  groupLimit: 'You already own 3 groups, the most on a free account.',
};

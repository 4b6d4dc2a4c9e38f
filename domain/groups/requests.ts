import { z } from 'zod';
import { idSchema, textSchema, type Done } from '../core';
import type { InvitePreview } from './invites';
import { FREE_GROUP_LIMIT, GROUP_NAME_LIMIT, MEMBER_LIMIT } from './limits';
import { groupTypes } from './records';

export const groupKeySchema = z.object({ groupId: idSchema });

export type GroupKey = z.infer<typeof groupKeySchema>;

export const groupNameSchema = textSchema(
  GROUP_NAME_LIMIT,
  'Give the group a name',
);

const enteredCodeSchema = z.object({ code: z.string().max(1000) });

export const groupRequests = {
  /** The phone makes the id, so a repeated request makes no second group. */
  createGroup: groupKeySchema.extend({
    /** Left out, the group takes its type's name. */
    name: groupNameSchema.optional(),
    type: z.enum(groupTypes),
  }),
  previewInvite: enteredCodeSchema,
  joinGroup: enteredCodeSchema,
  renameGroup: groupKeySchema.extend({ name: groupNameSchema }),
  renewInvite: groupKeySchema,
  removeMember: groupKeySchema.extend({ memberId: idSchema }),
  leaveGroup: groupKeySchema.extend({ successorId: idSchema.optional() }),
  deleteGroup: groupKeySchema,
};

export interface GroupReplies {
  createGroup: GroupKey;
  previewInvite: InvitePreview;
  joinGroup: GroupKey;
  renameGroup: Done;
  renewInvite: Done;
  removeMember: Done;
  leaveGroup: Done;
  deleteGroup: Done;
}

export const groupRefusals = {
  notMember: 'You’re no longer in this group.',
  ownerOnly: 'Only the group’s owner can do that.',
  inviteNotValid: 'Invite not valid',
  groupLimit: `You already own ${FREE_GROUP_LIMIT} groups, the most on a free account.`,
  groupFull: `This group is full: it has ${MEMBER_LIMIT} members.`,
  successorNeeded: 'Pick someone in the group to take over as owner.',
  successorAtLimit: `They already own ${FREE_GROUP_LIMIT} groups. Pick someone else, or delete the group.`,
};

import type { Feature } from '../core/feature';
import { associationFiles } from '../site/associationFiles';
import { createGroup } from './createGroup';
import { deleteGroup } from './deleteGroup';
import { clearDeletedGroups } from './dissolve';
import { copyFaceToGroups } from './faces';
import { invitePage } from './invitePage';
import { joinGroup } from './joinGroup';
import { leaveGroup } from './leaveGroup';
import { previewInvite } from './previewInvite';
import { removeMember } from './removeMember';
import { renameGroup } from './renameGroup';
import { renewInvite } from './renewInvite';

export const groups: Feature = {
  actions: [
    createGroup,
    previewInvite,
    joinGroup,
    renameGroup,
    renewInvite,
    removeMember,
    leaveGroup,
    deleteGroup,
  ],
  triggers: [copyFaceToGroups],
  chores: [clearDeletedGroups],
  pages: [invitePage, ...associationFiles],
};

import type { ComponentType } from 'react';
import type { Group } from '../../domain';
import { VotesTab } from '../votes/overview';
import { MembersTab } from './members/MembersTab';

export type GroupTab = 'votes' | 'members';

interface Tab {
  value: GroupTab;
  label: string;
  /** A nested Screen, which owns its scrolling and its pinned footer. */
  Content: ComponentType<{ group: Group }>;
}

/** In the order shown. A group opens on the first. */
export const groupTabs: [Tab, ...Tab[]] = [
  { value: 'votes', label: 'Votes', Content: VotesTab },
  { value: 'members', label: 'Members', Content: MembersTab },
];

import type { ComponentType } from 'react';
import type { Group } from '../../domain';
import { ChatTab } from '../chat/ChatTab';
import { PlansTab } from '../plans/PlansTab';
import { MemoryTab } from '../visits/MemoryTab';
import { VotesTab } from '../votes/overview';
import { MembersTab } from './members/MembersTab';

export type GroupTab = 'votes' | 'chat' | 'plans' | 'memory' | 'members';

interface Tab {
  value: GroupTab;
  label: string;
  /** A nested Screen, which owns its scrolling and its pinned footer. */
  Content: ComponentType<{ group: Group }>;
}

/** In the order shown. A group opens on the first. */
export const groupTabs: [Tab, ...Tab[]] = [
  { value: 'votes', label: 'Votes', Content: VotesTab },
  { value: 'chat', label: 'Chat', Content: ChatTab },
  { value: 'plans', label: 'Plans', Content: PlansTab },
  { value: 'memory', label: 'Memory', Content: MemoryTab },
  { value: 'members', label: 'Members', Content: MembersTab },
];

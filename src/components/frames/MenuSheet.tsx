import { useRef, type ReactNode } from 'react';
import type { IconName } from '../basics/Icon';
import { ListRow } from '../content/ListRow';
import type { Action } from '../controls/useSinglePress';
import { Sheet } from './Sheet';

export type MenuAction = Action & {
  icon?: IconName;
  hint?: string;
  destructive?: boolean;
};

type Props = {
  visible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
  /** Drawn above the actions. */
  children?: ReactNode;
};

/** A list of actions. The chosen one runs once the sheet has hidden, as iOS cannot stack modals, so keep it mounted. */
export function MenuSheet({ actions, children, ...sheet }: Props) {
  const chosen = useRef<MenuAction>(undefined);

  function choose(action: MenuAction) {
    chosen.current = action;
    sheet.onClose();
  }

  function runChosen() {
    const action = chosen.current;
    chosen.current = undefined;
    action?.onPress();
  }

  return (
    <Sheet {...sheet} onHidden={runChosen}>
      {children}
      {actions.map(action => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.hint}
          icon={action.icon}
          destructive={action.destructive}
          onPress={() => choose(action)}
        />
      ))}
    </Sheet>
  );
}

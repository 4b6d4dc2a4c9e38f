import type { AccessibilityActionEvent } from 'react-native';
import type { Action } from '../../components';

/** The props that offer a screen reader what a gesture does. */
export const spokenActions = (actions: Record<string, Action>) => ({
  accessibilityActions: Object.entries(actions).map(([name, { label }]) => ({
    name,
    label,
  })),
  onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
    actions[nativeEvent.actionName]?.onPress(),
});

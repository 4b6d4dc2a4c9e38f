export const noticeLooks = {
  info: { fill: 'tint', accent: 'action', icon: 'information-circle' },
  success: { fill: 'successTint', accent: 'success', icon: 'checkmark-circle' },
  warning: { fill: 'warningTint', accent: 'warning', icon: 'warning' },
  error: { fill: 'errorTint', accent: 'error', icon: 'alert-circle' },
} as const;

export type NoticeTone = keyof typeof noticeLooks;

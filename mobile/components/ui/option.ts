import type { ReactNode } from 'react';
import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon, in a picker. */
  picture?: ReactNode;
  count?: number;
  /** It is shown but cannot be chosen; `detail` says why. */
  disabled?: boolean;
}

/** What chips, segments, choice cards and the picker have in common. */
export interface ChooserProps<Value> {
  /** Names the group, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Tone } from '@/constants/theme';

const PATTERNS: Partial<Record<Tone, NotificationFeedbackType>> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

export function buzz(tone: Tone | undefined): void {
  const pattern = tone && PATTERNS[tone];
  if (pattern) void notificationAsync(pattern);
}

import { create } from 'zustand';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

interface Question<Choice extends string = string> {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** The first is the main one. With none, the dialog only informs. */
  choices: { value: Choice; label: string }[];
}

interface FeedbackState {
  dialog: (Question & { answer(choice: string | null): void }) | null;
  toast: { message: string } | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ dialog: null, toast: null }));

/** Shows a dialog, and gives the choice, or null when it is dismissed. */
export function ask<const Choice extends string>(
  question: Question<Choice>,
): Promise<Choice | null> {
  useFeedbackStore.getState().dialog?.answer(null);
  return new Promise((resolve) => {
    const answer = (choice: Choice | null) => {
      useFeedbackStore.setState({ dialog: null });
      resolve(choice);
    };
    useFeedbackStore.setState({ dialog: { ...question, answer } });
  });
}

export async function confirm({
  action,
  ...question
}: Omit<Question, 'choices'> & { action: string }): Promise<boolean> {
  return (await ask({ ...question, choices: [{ value: 'yes', label: action }] })) === 'yes';
}

/** Tells of a small success. */
export function toast(message: string): void {
  useFeedbackStore.setState({ toast: { message } });
}

export function dismissFeedback(): void {
  useFeedbackStore.getState().dialog?.answer(null);
  hideToast();
}

export function hideToast(): void {
  useFeedbackStore.setState({ toast: null });
}

import { t } from 'i18next';
import { failureCodeOf } from '@/services/api-error';
import { ask } from '@/stores/feedback.store';

/** Tells the user why something that they asked for did not happen. */
export function showFailure(error: unknown): void {
  const code = failureCodeOf(error);
  if (code === 'unexpected') console.error(error);
  void ask({
    tone: 'danger',
    title: t('common.didNotWork'),
    message: t(`failures.${code}`),
    choices: [],
  });
}

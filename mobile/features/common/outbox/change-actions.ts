import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui';
import { useOutboxActions, type UnsentChange } from '@/hooks/outbox.hooks';
import {
  awaitsUpload,
  canGoWithoutFile,
  isRefused,
  type FormOrigin,
} from '@/services/outbox/outbox-item';
import { findDraft, saveDraft } from '@/stores/drafts.store';
import { confirm } from '@/stores/feedback.store';

const MOST_NAMED = 4;

/** What the user can do about a change, the likeliest first. */
export function useChangeActions({ item, holdsUp }: UnsentChange): ButtonProps[] {
  const { t } = useTranslation();
  const outbox = useOutboxActions();
  const { origin, problem } = item;
  const uploadFails = awaitsUpload(item) && item.tries > 0;

  async function edit({ draftName, id, values, href }: FormOrigin) {
    const draft = findDraft(draftName);
    if (draft && draft.id !== id) {
      const agreed = await confirm({
        tone: 'warning',
        title: t('outbox.replaceTitle'),
        message: t('outbox.replace'),
        action: t('outbox.replaceYes'),
      });
      if (!agreed) return;
    }
    if (draft?.id !== id) saveDraft(draftName, { id, values });
    router.push(href);
  }

  async function sendWithoutPhoto() {
    const agreed = await confirm({
      tone: 'warning',
      icon: 'camera-off',
      title: t('outbox.withoutPhotoTitle'),
      message: t('outbox.withoutPhotoMessage'),
      action: t('outbox.withoutPhotoYes'),
    });
    if (agreed) await outbox.sendWithoutFile(item);
  }

  async function discard() {
    const count = holdsUp.length;
    const named = holdsUp.slice(0, MOST_NAMED).map(({ label }) => label);
    if (count > MOST_NAMED) named.push(t('outbox.andMore', { more: count - MOST_NAMED }));
    const dependents = count > 0 ? ['', t('outbox.discardFrees', { count }), ...named] : [];
    const agreed = await confirm({
      tone: 'danger',
      icon: 'trash-2',
      title: t('outbox.discardTitle'),
      message: [t('outbox.discardMessage', { label: item.label }), ...dependents].join('\n'),
      action: t('outbox.discardYes'),
    });
    if (agreed) await outbox.discard(item);
  }

  const actions: (ButtonProps | false | null | undefined)[] = [
    uploadFails &&
      canGoWithoutFile(item) && {
        label: t('outbox.withoutPhoto'),
        icon: 'camera-off',
        kind: problem ? 'primary' : 'secondary',
        onPress: sendWithoutPhoto,
      },
    isRefused(item) &&
      origin && { label: t('common.edit'), icon: 'edit-2', onPress: () => edit(origin) },
    problem && {
      label: t('common.tryAgain'),
      kind: 'secondary',
      onPress: () => outbox.retry(item),
    },
    (problem !== null || (uploadFails && !canGoWithoutFile(item))) && {
      label: t('outbox.discard'),
      kind: 'danger',
      onPress: discard,
    },
  ];
  return actions.filter((action): action is ButtonProps => Boolean(action));
}

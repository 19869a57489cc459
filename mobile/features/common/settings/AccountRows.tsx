import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useAccountActions, useWorkplace } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';
import { useOutboxCounts } from '@/hooks/outbox.hooks';
import { confirm } from '@/stores/feedback.store';
import { sentences, wrappable } from '@/utils/format';

export function AccountRows() {
  const { t } = useTranslation();
  const { user, isOwner } = useWorkplace();
  const account = useAccountActions();
  const shift = useOpenShift();
  const { unsent: count } = useOutboxCounts();

  async function signOut() {
    const warning = sentences(
      count > 0 && t('me.signOutUnsent', { count }),
      shift && t('me.signOutOnShift'),
    );
    const sure = await confirm({
      tone: warning ? 'warning' : 'brand',
      icon: 'log-out',
      title: t('me.signOutTitle'),
      message: sentences(warning, t('me.signOutMessage')),
      action: t('common.signOut'),
    });
    if (sure) account.signOut();
  }

  const ownerExits = [
    {
      href: '/company/close',
      icon: 'trash-2',
      tone: 'danger',
      title: t('company.close'),
      detail: t('company.closeDetail'),
    },
  ] as const;
  const workerExits = [
    { href: '/profile/leave', icon: 'user-minus', tone: 'warning', title: t('me.leave.title') },
    { href: '/profile/delete', icon: 'trash-2', tone: 'danger', title: t('me.delete.title') },
  ] as const;

  return (
    <RowGroup>
      <Row
        icon="log-out"
        tone="neutral"
        title={t('common.signOut')}
        detail={user.email ? wrappable(user.email) : user.phone}
        onPress={signOut}
      />
      {(isOwner ? ownerExits : workerExits).map(({ href, ...row }) => (
        <Row key={href} {...row} onPress={() => router.push(href)} />
      ))}
    </RowGroup>
  );
}

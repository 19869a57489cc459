import { useTranslation } from 'react-i18next';
import { InviteCodeCard } from '@/components/InviteCodeCard';
import { Button, DetailHeader, Notice, Screen, ScrollBody } from '@/components/ui';
import { useOnline } from '@/hooks/read.hooks';
import { useReplaceInviteCode } from '@/hooks/settings.hooks';
import { confirm } from '@/stores/feedback.store';

export function InviteScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const replaceInviteCode = useReplaceInviteCode();

  async function replace() {
    const question = {
      title: t('team.replaceTitle'),
      message: t('team.replaceMessage'),
      action: t('team.replace'),
    };
    if (await confirm({ ...question, tone: 'warning', icon: 'refresh-cw' }))
      await replaceInviteCode();
  }

  return (
    <Screen header={<DetailHeader title={t('team.invite')} />}>
      <ScrollBody>
        <InviteCodeCard />
        <Notice tone="info" message={t('team.newcomers')} />
        <Button
          compact
          kind="secondary"
          icon="refresh-cw"
          label={t('team.replaceCode')}
          locked={!online && t('me.needsConnection')}
          onPress={replace}
        />
      </ScrollBody>
    </Screen>
  );
}

import type { CashHandoff } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useCancelHandoff } from '@/hooks/handoffs.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';

export function CancelHandoffButton({ handoff }: { handoff: CashHandoff }) {
  const { t } = useTranslation();
  const cancelHandoff = useCancelHandoff();

  async function cancel() {
    const sure = await confirm({
      tone: 'danger',
      icon: 'slash',
      title: t('handoff.cancelTitle'),
      message: t('handoff.cancelMessage'),
      action: t('handoff.cancelIt'),
    });
    if (!sure) return;
    await cancelHandoff(handoff);
    toast(t('handoff.cancelled'));
    goBack();
  }

  return <Button compact kind="link" icon="x" label={t('handoff.cancel')} onPress={cancel} />;
}

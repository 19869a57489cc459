import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { InviteCodeCard } from '@/components/InviteCodeCard';
import { Pill, Row, RowGroup, SectionTitle } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import type { ShownCentre } from '@/hooks/command.hooks';

/** Guides a new company until it has a courier and an order. */
export function FirstSteps({ centre: { workers, hasOrders } }: { centre: ShownCentre }) {
  const { t } = useTranslation();
  const { company } = useWorkplace();
  const hasWorkers = workers.length > 0;
  if (hasWorkers && hasOrders) return null;

  const steps = [
    { name: 'invite', icon: 'user-plus', link: '/invite', done: hasWorkers },
    { name: 'order', icon: 'package', link: '/order/new', done: hasOrders },
    { name: 'base', icon: 'home', link: '/company', done: company.base !== null },
  ] as const;
  return (
    <>
      {!hasWorkers && <InviteCodeCard />}
      <SectionTitle>{t('command.firstSteps')}</SectionTitle>
      <RowGroup>
        {steps.map(({ name, icon, link, done }) => (
          <Row
            key={name}
            icon={done ? 'check' : icon}
            tone={done ? 'success' : 'brand'}
            title={t(`command.steps.${name}`)}
            detail={done ? null : t(`command.stepHelp.${name}`)}
            pill={done && <Pill tone="success" label={t('common.done')} />}
            onPress={done ? undefined : () => router.navigate(link)}
          />
        ))}
      </RowGroup>
    </>
  );
}

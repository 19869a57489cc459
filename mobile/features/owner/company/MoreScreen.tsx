import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  TabHeader,
} from '@/components/ui';
import { OutboxRow } from '@/features/common/settings/OutboxRow';
import { useWorkplace } from '@/hooks/account.hooks';

const PLACES = [
  { name: 'reports', icon: 'bar-chart-2' },
  { name: 'vehicles', icon: 'truck' },
  { name: 'shifts', icon: 'clock' },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const { company, member } = useWorkplace();
  return (
    <Screen header={<TabHeader title={t('tabs.more')} subtitle={company.name} />}>
      <ScrollBody>
        <RowGroup>
          {PLACES.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`more.${name}`)}
              detail={t(`more.${name}Detail`)}
              onPress={() => router.push(`/${name}`)}
            />
          ))}
        </RowGroup>
        <SectionTitle>{t('me.settings')}</SectionTitle>
        <RowGroup>
          <Row
            icon="briefcase"
            title={t('company.title')}
            detail={t('more.companyDetail')}
            onPress={() => router.push('/company')}
          />
          <Row
            picture={<Avatar name={member.name} />}
            title={t('tabs.me')}
            detail={t('more.meDetail')}
            onPress={() => router.push('/profile')}
          />
          <OutboxRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import {
  Avatar,
  Card,
  DetailHeader,
  ProfileCard,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  Segments,
  TabHeader,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useWorkplace } from '@/hooks/account.hooks';
import { useMember } from '@/hooks/members.hooks';
import { APPEARANCES, setPreferences, usePreferenceStore } from '@/stores/preferences.store';
import { dotted } from '@/utils/format';
import { HoldingTiles } from '../member/Holdings';
import { AccountRows } from './AccountRows';
import { OutboxRow } from './OutboxRow';

/** A tab for workers, and a screen under More for the owner. */
export function MeScreen() {
  const { t } = useTranslation();
  const { member, company, isOwner } = useWorkplace();
  const card = useMember(member.id).data;
  const Header = isOwner ? DetailHeader : TabHeader;
  return (
    <Screen header={<Header title={t('tabs.me')} />}>
      <ScrollBody>
        <ProfileCard
          picture={<Avatar large name={member.name} />}
          name={member.name}
          detail={dotted(t(`me.roles.${member.role}`), company.name)}
        >
          {card && !isOwner && <HoldingTiles worker={card} />}
        </ProfileCard>
        <RowGroup>
          {!isOwner && (
            <Row
              icon="award"
              title={t('me.card')}
              detail={t('me.cardDetail')}
              onPress={() => router.push(`/member/${member.id}`)}
            />
          )}
          {!isOwner && (
            <Row icon="clock" title={t('me.shifts')} onPress={() => router.push('/shifts')} />
          )}
          {!isOwner && <OutboxRow />}
          <Row
            icon="edit-2"
            title={t('me.contact')}
            detail={member.phone ?? t('card.noPhone')}
            onPress={() => router.push('/profile/contact')}
          />
        </RowGroup>
        <SectionTitle>{t('me.settings')}</SectionTitle>
        <Preferences />
        <SectionTitle>{t('me.account')}</SectionTitle>
        <AccountRows />
      </ScrollBody>
    </Screen>
  );
}

function Preferences() {
  const { t } = useTranslation();
  const chosen = usePreferenceStore(({ appearance }) => appearance);
  const options = APPEARANCES.map((value) => ({ value, label: t(`me.appearances.${value}`) }));
  return (
    <Card style={{ gap: SPACE.gap }}>
      <FieldFrame label={t('common.language')}>
        <LanguageSwitch />
      </FieldFrame>
      <FieldFrame label={t('me.appearance')}>
        <Segments
          label={t('me.appearance')}
          options={options}
          value={chosen}
          onChange={(appearance) => setPreferences({ appearance })}
        />
      </FieldFrame>
    </Card>
  );
}

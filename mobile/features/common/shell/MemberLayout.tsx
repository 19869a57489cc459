import { getLocales } from 'expo-localization';
import { Redirect, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BesideRail } from '@/components/navigation/SideRail';
import { Loaded, Screen, TabHeader } from '@/components/ui';
import { useMe, WorkplaceContext, type Workplace } from '@/hooks/account.hooks';
import { useDateIn } from '@/hooks/clock.hooks';
import { createFormat } from '@/utils/format';
import { Background } from './Background';
import { StandDown } from './StandDown';

/** The device's own way of writing numbers and dates, as long as it is one of the chosen language. */
const localeFor = (language: string) =>
  getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;

/** Everything past onboarding: a role's tabs, and the one stack of details and forms above them. */
export function MemberLayout() {
  const { t } = useTranslation();
  const me = useMe();
  if (!me.data) {
    return (
      <Screen header={<TabHeader title={t('common.appName')} />}>
        <Loaded read={me}>{() => null}</Loaded>
      </Screen>
    );
  }
  const { user, member, company } = me.data;
  return member && company ? (
    <InCompany user={user} member={member} company={company} />
  ) : (
    <>
      <StandDown />
      <Redirect href="/onboarding" />
    </>
  );
}

function InCompany({ user, member, company }: Pick<Workplace, 'user' | 'member' | 'company'>) {
  const { t, i18n } = useTranslation();
  const { currency, timezone } = company;
  const companyDate = useDateIn(timezone);
  const locale = localeFor(i18n.language);
  const format = createFormat({ locale, currency, timezone, companyDate, t });
  return (
    <WorkplaceContext value={{ user, member, company, format, isOwner: member.role === 'owner' }}>
      <Background />
      <BesideRail>
        <Stack screenOptions={{ headerShown: false }} />
      </BesideRail>
    </WorkplaceContext>
  );
}

import { calls } from '@tallyrun/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { ActionBar, ScrollBody } from '@/components/ui';
import { useAccountActions } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';

export function JoinCompanyForm({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const account = useAccountActions();
  const { control, submit } = useDraftForm({
    name: 'join-company',
    schema: calls.joinCompany.body,
    defaults: { inviteCode: '', name: '', phone: '' },
    refusals: { invalid_invite: 'inviteCode', too_often: 'inviteCode' },
  });
  const join = submit((invitation) => account.joinCompany(invitation));
  return (
    <>
      <ScrollBody>
        {children}
        <TextField
          control={control}
          name="inviteCode"
          label={t('onboarding.inviteCode')}
          hint={t('onboarding.inviteHint')}
          large
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="name"
          label={t('onboarding.yourName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          control={control}
          name="phone"
          label={t('signIn.phone')}
          hint={t('onboarding.phoneHint')}
          placeholder={t('common.optional')}
          inputMode="tel"
          autoComplete="tel"
          onEnter={join}
        />
      </ScrollBody>
      <ActionBar main={{ label: t('onboarding.joinAction'), onPress: join }} />
    </>
  );
}

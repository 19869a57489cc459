import { calls } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { ActionBar, DetailHeader, Screen, ScrollBody } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useUpdateProfile } from '@/hooks/settings.hooks';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';

export function ContactScreen() {
  const { t } = useTranslation();
  const { member, isOwner } = useWorkplace();
  const updateProfile = useUpdateProfile();
  const { control, submit } = useDraftForm({
    name: 'contact',
    schema: calls.updateProfile.body,
    defaults: { name: member.name, phone: member.phone ?? '' },
  });

  const save = submit(async ({ name, phone }, origin) => {
    await updateProfile({ name, phone: phone === '' ? null : phone }, origin);
    toast(t('common.saved'));
    goBack();
  });

  return (
    <Screen header={<DetailHeader title={t('me.contact')} />}>
      <ScrollBody>
        <TextField
          control={control}
          name="name"
          label={t('onboarding.yourName')}
          icon="user"
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          control={control}
          name="phone"
          label={t('signIn.phone')}
          hint={isOwner ? undefined : t('me.phoneHint')}
          placeholder={t('common.optional')}
          icon="phone"
          inputMode="tel"
          autoComplete="tel"
          onEnter={save}
        />
      </ScrollBody>
      <ActionBar main={{ label: t('common.save'), icon: 'check-circle', onPress: save }} />
    </Screen>
  );
}

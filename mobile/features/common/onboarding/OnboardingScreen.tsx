import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form';
import { Button, ChoiceCards, Screen, ScrollBody, TabHeader } from '@/components/ui';
import { useDepart } from '@/features/common/settings/depart';
import { useAccountActions, useMe } from '@/hooks/account.hooks';
import { wrappable } from '@/utils/format';
import { CreateCompanyForm } from './CreateCompanyForm';
import { JoinCompanyForm } from './JoinCompanyForm';

const FORMS = { create: CreateCompanyForm, join: JoinCompanyForm };

export function OnboardingScreen() {
  const { t } = useTranslation();
  const me = useMe().data;
  const account = useAccountActions();
  const [path, setPath] = useState<keyof typeof FORMS>();
  const deleteAccount = useDepart('delete');
  if (me?.member) return <Redirect href="/" />;

  const Body = path ? FORMS[path] : ScrollBody;
  const signOut = (
    <Button compact kind="secondary" label={t('common.signOut')} onPress={account.signOut} />
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('onboarding.title')}
          subtitle={wrappable(me?.user.email ?? me?.user.phone ?? '')}
          end={signOut}
        />
      }
    >
      <Body>
        <FieldFrame label={t('onboarding.choose')}>
          <ChoiceCards
            label={t('onboarding.choose')}
            options={[
              {
                value: 'create',
                icon: 'briefcase',
                label: t('onboarding.create'),
                detail: t('onboarding.createDetail'),
              },
              {
                value: 'join',
                icon: 'users',
                label: t('onboarding.join'),
                detail: t('onboarding.joinDetail'),
              },
            ]}
            value={path}
            onChange={setPath}
          />
        </FieldFrame>
        {!path && (
          <Button
            compact
            kind="link"
            label={t('me.delete.title')}
            onPress={deleteAccount}
            style={{ marginTop: 'auto' }}
          />
        )}
      </Body>
    </Screen>
  );
}

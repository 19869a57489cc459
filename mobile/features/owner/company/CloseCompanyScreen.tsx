import { calls } from '@tallyrun/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { ActionBar, DetailHeader, Notice, Screen, ScrollBody, SectionTitle } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useDepartures } from '@/hooks/settings.hooks';
import { ExportRows } from '../reports/ExportRows';

export function CloseCompanyScreen() {
  const { t } = useTranslation();
  const { company, format } = useWorkplace();
  const departures = useDepartures();
  const { control, submit } = useDraftForm({
    name: null,
    schema: calls.closeCompany.body,
    defaults: { name: '' },
  });
  const named =
    useWatch({ control, name: 'name' }).trim().toLowerCase() === company.name.toLowerCase();
  return (
    <Screen header={<DetailHeader title={t('company.close')} subtitle={company.name} />}>
      <ScrollBody>
        <Notice tone="danger" lead={t('me.forGood')} message={t('company.closeWarning')} />
        <SectionTitle>{t('company.exportFirst')}</SectionTitle>
        <ExportRows dates={{ from: format.dateOf(company.createdAt), to: format.today() }} />
        <TextField
          control={control}
          name="name"
          label={t('company.typeName')}
          placeholder={company.name}
          autoCorrect={false}
        />
      </ScrollBody>
      <ActionBar
        main={{
          kind: 'danger',
          icon: 'trash-2',
          label: t('company.closeAction'),
          locked: !named && t('company.nameFirst'),
          onPress: submit((body) => departures.closeCompany(body)),
        }}
      />
    </Screen>
  );
}

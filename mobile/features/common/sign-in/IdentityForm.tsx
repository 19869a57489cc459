import { calls } from '@tallyrun/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { Button, Segments } from '@/components/ui';
import { useAccountActions, useSignInOptions } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { FormHeading } from './FormHeading';

const CHANNELS = {
  email: { icon: 'mail', inputMode: 'email', autoComplete: 'email' },
  phone: { icon: 'phone', inputMode: 'tel', autoComplete: 'tel' },
} as const;

const DEFAULTS: { channel: keyof typeof CHANNELS; identity: string } = {
  channel: 'email',
  identity: '',
};

export function IdentityForm({ onSent }: { onSent: (identity: string) => void }) {
  const { t } = useTranslation();
  const account = useAccountActions();
  const offersPhone = useSignInOptions().data?.phone;
  const { control, setValue, submit } = useDraftForm({
    name: 'sign-in',
    schema: calls.requestCode.body,
    defaults: DEFAULTS,
  });
  const chosen = useWatch({ control, name: 'channel' });
  const channel = offersPhone ? chosen : 'email';

  const sendCode = submit(async ({ identity }) => {
    await account.requestCode(identity);
    onSent(identity);
    // The draft stays, so that a mistyped address can be mended.
    return false;
  });

  return (
    <>
      <FormHeading title={t('signIn.title')} message={t('signIn.intro')} />
      {offersPhone && (
        <Segments
          label={t('signIn.channel')}
          options={[
            { value: 'email', label: t('signIn.email') },
            { value: 'phone', label: t('signIn.phone') },
          ]}
          value={channel}
          onChange={(value) => setValue('channel', value)}
        />
      )}
      <TextField
        control={control}
        name="identity"
        label={t(`signIn.${channel}`)}
        placeholder={t(`signIn.${channel}Example`)}
        problems={{ bad_identity: t(`signIn.${channel}Invalid`) }}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onEnter={sendCode}
        {...CHANNELS[channel]}
      />
      <Button label={t('signIn.sendCode')} onPress={sendCode} />
    </>
  );
}

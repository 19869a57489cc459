import { calls } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { Button, FILL, Inline } from '@/components/ui';
import { useAccountActions } from '@/hooks/account.hooks';
import { useBackButton } from '@/hooks/back-button.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { toast } from '@/stores/feedback.store';
import { wrappable } from '@/utils/format';
import { FormHeading } from './FormHeading';

export function CodeForm({ identity, onBack }: { identity: string; onBack: () => void }) {
  const { t } = useTranslation();
  useBackButton(onBack);
  const account = useAccountActions();
  const { control, submit } = useDraftForm({
    name: null,
    schema: calls.signIn.body,
    defaults: { identity, code: '' },
    refusals: { wrong_code: 'code' },
  });
  const signIn = submit((body) => account.signIn(body));

  async function sendAgain() {
    await account.requestCode(identity);
    toast(t('signIn.sentAgain'));
  }

  return (
    <>
      <FormHeading
        title={t('signIn.codeTitle')}
        message={t('signIn.codeSent', { identity: wrappable(identity) })}
      />
      <TextField
        control={control}
        name="code"
        label={t('signIn.code')}
        large
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onEnter={signIn}
      />
      <Button label={t('signIn.title')} onPress={signIn} />
      <Inline>
        <Button compact kind="link" label={t('signIn.change')} onPress={onBack} style={FILL} />
        <Button
          compact
          kind="link"
          label={t('signIn.sendAgain')}
          onPress={sendAgain}
          style={FILL}
        />
      </Inline>
    </>
  );
}

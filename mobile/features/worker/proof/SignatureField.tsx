import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AttachTile, type FieldProps } from '@/components/form';
import { Signature } from '@/components/orders/Signature';
import { SignaturePad } from './SignaturePad';

/** Its value is SVG path data, or null. */
export function SignatureField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const [signing, setSigning] = useState(false);
  const path = value as string | null;

  function keep(signed: string) {
    onChange(signed);
    setSigning(false);
  }

  return (
    <>
      <AttachTile
        icon="edit-3"
        addLabel={label}
        removeLabel={t('proof.removeSignature')}
        onAdd={() => setSigning(true)}
        onRemove={() => onChange(null)}
      >
        {path !== null && <Signature path={path} />}
      </AttachTile>
      {signing && <SignaturePad onSigned={keep} onClose={() => setSigning(false)} />}
    </>
  );
}

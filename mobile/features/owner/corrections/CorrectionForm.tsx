import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, MethodField, NumberField, TextField } from '@/components/form';
import { EffectLines } from '@/components/money/EffectLines';
import { ActionBar, ScrollBody, SectionTitle } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import type * as en from '@/locales/en';
import { correct, correctionLines, type Correctable } from '@/services/correctable';
import { toast } from '@/stores/feedback.store';
import { dotted, type Format } from '@/utils/format';
import { goBack } from '@/utils/go-back';
import { matches } from '@/utils/matches';

type Figure = keyof typeof en.corrections.figures;
export type CorrectableValues = Partial<Record<Figure, number>> & { method?: string };

const isReading = (figure: Figure) => figure === 'odoStart' || figure === 'odoEnd';

const asTyped = (format: Format, figure: Figure, value: number) =>
  isReading(figure) ? format.typedNumber(value) : format.typedAmount(value);

interface CorrectionFormProps<Values> {
  mistake: Correctable<Values>;
  /** What is being corrected, in the user's words. */
  name: string;
}

export function CorrectionForm<Values extends CorrectableValues>({
  mistake,
  name,
}: CorrectionFormProps<Values>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { schema, values } = mistake;
  const fields = Object.entries(values) as ([Figure, number] | ['method', string])[];
  const typedNow = fields.map(
    ([field, value]) =>
      [field, field === 'method' ? value : asTyped(format, field, value)] as const,
  );
  const { control, setError, submit } = useDraftForm({
    name: `correction:${mistake.event.eventId}`,
    schema,
    defaults: Object.fromEntries([...typedNow, ['reason', '']]),
  });

  // The preview does not wait for the reason.
  const typed = { ...useWatch({ control }), reason: name };
  const read = schema.isValidSync(typed) ? { ...values, ...schema.validateSync(typed) } : null;
  const right = read && !mistake.problemWith?.(read) ? read : values;
  const { reversals, rightLines } = correctionLines(mistake, right);

  const save = submit(async (checked, origin) => {
    const corrected = { ...values, ...checked };
    const problem = mistake.problemWith?.(corrected);
    if (problem) {
      setError(problem[0], { type: 'refused', message: problem[1] });
      return false;
    }
    await correct(mistake, corrected, dotted(t('money.correction'), name), origin);
    toast(t('corrections.saved'));
    goBack();
    return true;
  });

  return (
    <>
      <ScrollBody>
        {fields.map(([field, value]) =>
          field === 'method' ? (
            <MethodField key={field} control={control} name={field} />
          ) : (
            <FigureField key={field} control={control} figure={field} was={value} />
          ),
        )}
        <TextField
          control={control}
          name="reason"
          label={t('money.reason')}
          placeholder={t('corrections.reasonExample')}
          hint={t('corrections.howItWorks')}
        />
        <SectionTitle>{t('corrections.changes')}</SectionTitle>
        <EffectLines lines={[...reversals, ...rightLines]} otherwise={t('corrections.noChange')} />
      </ScrollBody>
      <ActionBar
        main={{
          label: t('corrections.save'),
          icon: 'check-circle',
          locked: read !== null && matches<Values>(read, values) && t('corrections.changeFirst'),
          onPress: save,
        }}
      />
    </>
  );
}

interface FigureFieldProps {
  control: Control<Record<string, string>>;
  figure: Figure;
  was: number;
}

function FigureField({ control, figure, was }: FigureFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const reading = isReading(figure);
  const Field = reading ? NumberField : AmountField;
  return (
    <Field
      control={control}
      name={figure}
      label={t(`corrections.figures.${figure}`)}
      aside={t('corrections.was', { value: reading ? format.km(was) : format.money(was) })}
      hint={figure === 'amount' ? t('corrections.zeroHint') : undefined}
      unit={reading ? t('shifts.kmUnit') : undefined}
      placeholder={asTyped(format, figure, was)}
    />
  );
}

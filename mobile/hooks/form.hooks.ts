import { fieldProblems, type FieldProblems } from '@tallyrun/contract';
import { useUnstableGlobalHref } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { Schema } from 'yup';
import { ApiError, type FailureCode } from '@/services/api-error';
import type { FormOrigin } from '@/services/outbox/outbox-item';
import { dropDraft, findDraft, saveDraft } from '@/stores/drafts.store';
import { newId } from '@/utils/new-id';

type FormSchema<Checked> = Pick<Schema<Checked>, 'validateSync'> & { fields: object };

interface FormSetup<Values, Checked> {
  /** Names the draft, such as `proof:<order id>`. Null keeps none, for a secret. */
  name: string | null;
  /** The call's own body schema, or a part of it. Values that it does not name are not checked. */
  schema: FormSchema<Checked>;
  /** As typed: numbers are text here. They are read once, so a refresh never overwrites typing. */
  defaults: Values;
  /** For a call that is sent at once: the field under which each of its refusals belongs. */
  refusals?: Partial<Record<FailureCode, keyof Values & string>>;
}

const pick = (values: object, keep: (field: string, value: unknown) => boolean) =>
  Object.fromEntries(Object.entries(values).filter(([field, value]) => keep(field, value)));

const check = <Checked>(schema: FormSchema<Checked>, values: object) =>
  schema.validateSync(
    pick(values, (field) => field in schema.fields),
    { abortEarly: false },
  );

const asErrors = (problems: FieldProblems) =>
  Object.entries(problems).map(([field, type]): [string, FieldError] => [field, { type }]);

function resolverFor<Values extends FieldValues>(schema: FormSchema<unknown>): Resolver<Values> {
  return (values) => {
    try {
      check(schema, values);
      return { values, errors: {} };
    } catch (error) {
      return {
        values: {},
        errors: Object.fromEntries(asErrors(fieldProblems(error))) as FieldErrors<Values>,
      };
    }
  };
}

/** A refusal as errors under the form's fields. What belongs under none is thrown on. */
function underFields(
  error: unknown,
  values: object,
  refusals: Partial<Record<FailureCode, string>>,
): [string, FieldError][] {
  if (!(error instanceof ApiError)) throw error;
  const field = refusals[error.code];
  if (field) return [[field, { type: error.code, message: t(`failures.${error.code}`) }]];
  const errors = asErrors(error.fields ?? {}).filter(([name]) => name in values);
  if (errors.length === 0) throw error;
  return errors;
}

/** A form that is checked by the contract's rules, and whose typing survives a restart of the app. */
export function useDraftForm<Values extends FieldValues, Checked>({
  name,
  schema,
  defaults,
  refusals = {},
}: FormSetup<Values, Checked>) {
  const href = useUnstableGlobalHref();
  const [{ id, initial, typed }] = useState(() => {
    const draft = name === null ? undefined : findDraft(name);
    return { id: draft?.id ?? newId(), initial: defaults, typed: draft?.values };
  });
  const { control, handleSubmit, getValues, setValue, setError, subscribe } = useForm<Values>({
    defaultValues: { ...initial, ...typed } as DefaultValues<Values>,
    resolver: resolverFor(schema),
  });

  useEffect(() => {
    if (name === null) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        saveDraft(name, { id, values: pick(values, (field, value) => value !== initial[field]) }),
    });
  }, [subscribe, name, id, initial]);

  /** Makes a button's handler. `save` gives false to keep the draft, as when a question is dismissed. */
  const submit =
    (save: (checked: Checked, origin: FormOrigin<Values>) => Promise<unknown>) => async () => {
      const outcomes: unknown[] = [];
      await handleSubmit(async (values) => {
        outcomes.push(
          await save(check(schema, values), { href, draftName: name ?? '', id, values }),
        );
      })().catch((error: unknown) => {
        for (const [field, problem] of underFields(error, initial, refusals))
          setError(field as Path<Values>, problem);
      });
      if (name !== null && outcomes.some((outcome) => outcome !== false)) dropDraft(name);
    };

  return { control, getValues, setValue, setError, submit };
}

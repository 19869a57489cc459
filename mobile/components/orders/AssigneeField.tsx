import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, SelectBox, type FieldProps } from '@/components/form';
import type { Assignee } from '@/services/dispatch.api';
import { WorkerPicker, type Load } from './WorkerPicker';

/** Its value is an `Assignee`: a worker's id and name, or null for the pool. */
export function AssigneeField<Values extends FieldValues>({
  load,
  ...field
}: Pick<FieldProps<Values>, 'control' | 'name'> & { load: Load }) {
  const { t } = useTranslation();
  const { value, onChange } = useController(field).field;
  const [picking, setPicking] = useState(false);
  const assignee = value as Assignee;
  const label = t('assigning.title');
  return (
    <FieldFrame label={label}>
      <SelectBox
        label={label}
        shown={assignee?.name ?? t('assigning.pool')}
        icon="chevron-down"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <WorkerPicker
          load={load}
          value={assignee?.id ?? null}
          onPick={(worker) => onChange(worker && { id: worker.id, name: worker.name })}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

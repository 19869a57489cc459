import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useNow } from '@/hooks/clock.hooks';
import { useRunImport } from '@/hooks/run-import.hooks';
import { ImportPreview } from './import/ImportPreview';
import { ListEntry } from './import/ListEntry';

/** The order editor's "Many" side: a list goes in, is checked, and becomes a run. */
export function RunImport({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const importing = useRunImport();
  const { preview, draft } = importing;
  const usualName = t('importing.usualName', {
    date: format.shortDate(now),
    time: format.time(now),
  });

  return preview ? (
    <ImportPreview importing={importing} preview={preview} name={draft.name.trim() || usualName} />
  ) : (
    <Screen header={header}>
      <ListEntry importing={importing} usualName={usualName} />
    </Screen>
  );
}

import { COLUMN_MEANINGS, type ColumnMeaning, type RunPreview } from '@tallyrun/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { PickerSheet, Pill, Row, Sheet, Text } from '@/components/ui';

const MOST_LINES_NAMED = 10;

interface ColumnsSheetProps {
  preview: RunPreview;
  chosen: ColumnMeaning[] | undefined;
  onChange: (meanings: ColumnMeaning[]) => void;
  onClose: () => void;
}

export function ColumnsSheet({ preview, chosen, onChange, onClose }: ColumnsSheetProps) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<number | null>(null);
  const { headingLines } = preview;
  const columns = preview.columns.map(({ title, sample, meaning }, index) => ({
    title: title || t('importing.column', { number: index + 1 }),
    sample,
    meaning: chosen?.[index] ?? meaning,
  }));
  const edited = editing === null ? undefined : columns[editing];

  return (
    <Sheet title={t('importing.columns')} onClose={onClose}>
      <Text color="muted">
        {t('importing.columnsHint')}
        {headingLines.length > 0 &&
          ` ${t('importing.headings', {
            count: headingLines.length,
            lines:
              headingLines.slice(0, MOST_LINES_NAMED).join(', ') +
              (headingLines.length > MOST_LINES_NAMED ? '…' : ''),
          })}`}
      </Text>
      <FlatList
        data={columns}
        renderItem={({ item: { title, sample, meaning }, index }) => (
          <Row
            title={title}
            detail={sample}
            pill={
              <Pill
                tone={meaning === 'ignored' ? 'neutral' : 'brand'}
                label={t(`importing.meanings.${meaning}`)}
              />
            }
            onPress={() => setEditing(index)}
          />
        )}
      />
      {edited && (
        <PickerSheet
          label={t('importing.readAs', { title: edited.title })}
          options={COLUMN_MEANINGS.map((value) => ({
            value,
            label: t(`importing.meanings.${value}`),
          }))}
          value={edited.meaning}
          onChange={(picked) =>
            onChange(columns.map(({ meaning }, index) => (index === editing ? picked : meaning)))
          }
          onClose={() => setEditing(null)}
        />
      )}
    </Sheet>
  );
}

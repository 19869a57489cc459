import { ROW_MARKS, type PreviewRow, type RowMark, type RunPreview } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Chips, DetailHeader, Screen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useBackButton } from '@/hooks/back-button.hooks';
import type { RunImporting } from '@/hooks/run-import.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { LineSheet } from './LineSheet';
import { needsALook } from './marks';
import { PreviewLine } from './PreviewLine';
import { PreviewSummary } from './PreviewSummary';

interface ImportPreviewProps {
  importing: RunImporting;
  preview: RunPreview;
  name: string;
}

export function ImportPreview({ importing, preview, name }: ImportPreviewProps) {
  const { t } = useTranslation();
  useBackButton(importing.closePreview);
  const [wanted, setWanted] = useState<RowMark | 'all'>('all');
  const [opened, setOpened] = useState<PreviewRow | null>(null);
  const { rows, orderCount } = preview;

  const marks = ROW_MARKS.map((mark) => ({
    value: mark,
    label: t(`importing.marks.${mark}`),
    count: rows.filter((row) => row.mark === mark).length,
  })).filter(({ count }) => count > 0);
  const filter = marks.some(({ value }) => value === wanted) ? wanted : 'all';
  const items = [...rows.filter(needsALook), ...rows.filter((row) => !needsALook(row))]
    .filter((row) => filter === 'all' || row.mark === filter)
    .map((row) => ({ id: String(row.line), row }));

  async function create() {
    const count = rows.filter((row) => row.problem && row.mark !== 'left_out').length;
    const agreed =
      count === 0 ||
      (await confirm({
        tone: 'warning',
        title: t('importing.skipTitle', { count }),
        message: t('importing.skip', { count }),
        action: t('importing.skipAction'),
      }));
    if (!agreed) return;
    toast(t(`importing.${await importing.create(name)}`));
    router.replace(`/run/${importing.draft.id}`);
  }

  const locked = importing.rereading
    ? t('importing.checking')
    : orderCount === 0 && t('importing.nothing');

  return (
    <Screen
      header={
        <DetailHeader
          title={t('importing.previewTitle')}
          subtitle={name}
          onBack={importing.closePreview}
        >
          <Chips<RowMark | 'all'>
            label={t('importing.show')}
            options={[{ value: 'all', label: t('importing.all'), count: rows.length }, ...marks]}
            value={filter}
            onChange={setWanted}
          />
        </DetailHeader>
      }
    >
      <PagedList
        key={filter}
        list={{ data: { items }, error: null, refetch: importing.openPreview }}
        as="rows"
        above={
          filter === 'all'
            ? () => <PreviewSummary importing={importing} preview={preview} />
            : undefined
        }
        sectionOf={({ row }) => t(needsALook(row) ? 'importing.needALook' : 'importing.byLine')}
        renderItem={({ row }) => <PreviewLine row={row} onPress={() => setOpened(row)} />}
        empty={{
          icon: 'file-text',
          title: t('importing.nothing'),
          message: t('failures.empty_list'),
        }}
      />
      <ActionBar
        main={
          importing.failure
            ? { label: t('common.tryAgain'), icon: 'refresh-cw', onPress: importing.openPreview }
            : {
                label: t('importing.create', { count: orderCount }),
                icon: 'check-circle',
                locked,
                onPress: create,
              }
        }
      />
      {opened && <LineSheet row={opened} importing={importing} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

import { pinOf, readNumber, type RunPreview } from '@tallyrun/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StreetMap } from '@/components/map';
import { WorkerPicker } from '@/components/orders/WorkerPicker';
import { Notice, Row, RowGroup, Tiles } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import type { RunImporting } from '@/hooks/run-import.hooks';
import { failureCodeOf } from '@/services/api-error';
import { dotted } from '@/utils/format';
import { ColumnsSheet } from './ColumnsSheet';
import { DefaultsSheet } from './DefaultsSheet';
import { needsALook } from './marks';

export function PreviewSummary({
  importing,
  preview,
}: {
  importing: RunImporting;
  preview: RunPreview;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<'assignee' | 'columns' | 'defaults' | null>(null);
  const close = () => setSheet(null);
  const { draft, change, choose, failure } = importing;
  const { rows, columns, orderCount, totalToCollect } = preview;
  const { amountToCollect = 0, courierFee = 0 } = draft.choices;

  const doubtful = rows.filter(needsALook).length;
  const locating = rows.filter((row) => row.flag === 'locating').length;
  const read = columns.filter(({ meaning }) => meaning !== 'ignored');
  const unread = columns.filter(({ meaning, sample }) => meaning === 'ignored' && sample);
  const likelyAmounts = read.some(({ meaning }) => meaning === 'amount')
    ? undefined
    : unread.find(({ sample }) => /\D/.test(sample) && readNumber(sample).value);
  const markers = rows.flatMap((row) => {
    const point = row.mark !== 'left_out' && pinOf(row);
    return point
      ? { id: String(row.line), point, name: row.address, icon: 'package' as const }
      : [];
  });

  return (
    <View style={styles.summary}>
      {failure && (
        <Notice
          tone="danger"
          lead={t('importing.stale')}
          message={t(`failures.${failureCodeOf(failure)}`)}
        />
      )}
      <Tiles
        tiles={[
          { label: t('tabs.orders'), figure: format.number(orderCount), tone: 'brand' },
          { label: t('order.toCollect'), figure: format.money(totalToCollect), tone: 'success' },
          {
            label: t('importing.needALook'),
            figure: format.number(doubtful),
            tone: doubtful > 0 ? 'warning' : 'neutral',
          },
        ]}
      />
      {likelyAmounts && (
        <Notice
          tone="warning"
          message={t('importing.amountsUnread', { sample: likelyAmounts.sample })}
        />
      )}
      {locating > 0 && (
        <Notice tone="info" icon="search" message={t('importing.locating', { count: locating })} />
      )}
      {markers.length > 0 && (
        <StreetMap clustered label={t('runs.map')} markers={markers} height={220} />
      )}
      <RowGroup>
        <Row
          icon={draft.assignee ? 'user' : 'inbox'}
          title={t('assigning.title')}
          detail={draft.assignee?.name ?? t('assigning.pool')}
          onPress={() => setSheet('assignee')}
        />
        <Row
          icon="columns"
          title={t('importing.columns')}
          detail={dotted(
            read.map(({ meaning }) => t(`importing.meanings.${meaning}`)).join(', '),
            unread.length > 0 && t('importing.unread', { count: unread.length }),
          )}
          onPress={() => setSheet('columns')}
        />
        <Row
          icon="sliders"
          title={t('importing.defaults')}
          detail={t('importing.defaultsAre', {
            amount: format.money(amountToCollect),
            fee: format.money(courierFee),
          })}
          onPress={() => setSheet('defaults')}
        />
      </RowGroup>

      {sheet === 'assignee' && (
        <WorkerPicker
          load={{ count: orderCount, collectsCash: totalToCollect > 0 }}
          value={draft.assignee?.id ?? null}
          onPick={(worker) => change({ assignee: worker && { id: worker.id, name: worker.name } })}
          onClose={close}
        />
      )}
      {sheet === 'columns' && (
        <ColumnsSheet
          preview={preview}
          chosen={draft.choices.columns}
          onChange={(chosen) => choose({ columns: chosen })}
          onClose={close}
        />
      )}
      {sheet === 'defaults' && (
        <DefaultsSheet choices={draft.choices} onSave={choose} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.gap } });

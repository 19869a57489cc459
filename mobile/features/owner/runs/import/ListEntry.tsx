import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '@/components/form';
import { ActionBar, IconButton, InputBox, Row, RowGroup, ScrollBody } from '@/components/ui';
import { useOnline } from '@/hooks/read.hooks';
import type { RunImporting } from '@/hooks/run-import.hooks';

// A text field that holds more than this stutters on a phone.
const LONGEST_EDITED_TEXT = 20_000;
const LONGEST_NAME = 80;

export function ListEntry({
  importing,
  usualName,
}: {
  importing: RunImporting;
  usualName: string;
}) {
  const { t } = useTranslation();
  const online = useOnline();
  const [tried, setTried] = useState(false);
  const { draft, change } = importing;
  const { text, fileName } = draft;
  const isEmpty = text.trim() === '';
  const error =
    tried && isEmpty ? { type: 'required', message: t('importing.listNeeded') } : undefined;

  function check() {
    setTried(true);
    return !isEmpty && importing.openPreview();
  }

  return (
    <>
      <ScrollBody>
        {fileName !== null || text.length > LONGEST_EDITED_TEXT ? (
          <RowGroup>
            <Row
              icon="file-text"
              tone="success"
              title={fileName ?? t('importing.pastedList')}
              detail={t('importing.lines', { count: text.match(/\S.*/g)?.length ?? 0 })}
              control={
                <IconButton
                  icon="trash-2"
                  label={t('importing.removeList')}
                  onPress={() => change({ text: '', fileName: null })}
                />
              }
            />
          </RowGroup>
        ) : (
          <FieldFrame label={t('importing.list')} hint={t('importing.listHint')} error={error}>
            <InputBox
              multiline
              aria-label={t('importing.list')}
              placeholder={t('importing.example')}
              autoCorrect={false}
              autoCapitalize="words"
              invalid={error !== undefined}
              value={text}
              onChangeText={(typed) => change({ text: typed })}
              style={styles.list}
            />
          </FieldFrame>
        )}
        {isEmpty && (
          <RowGroup>
            <Row
              icon="upload"
              title={t('importing.pickFile')}
              detail={t('importing.pickFileHint')}
              onPress={importing.pickFile}
            />
            <Row
              icon="download"
              tone="neutral"
              title={t('importing.template')}
              detail={t('importing.templateHint')}
              onPress={() => importing.shareTemplate(t('importing.templateFile'))}
            />
          </RowGroup>
        )}
        <FieldFrame label={t('importing.name')} aside={t('common.optional')}>
          <InputBox
            aria-label={t('importing.name')}
            placeholder={usualName}
            maxLength={LONGEST_NAME}
            value={draft.name}
            onChangeText={(name) => change({ name })}
          />
        </FieldFrame>
      </ScrollBody>
      <ActionBar
        main={{
          label: t('importing.check'),
          icon: 'eye',
          locked: !online && t('orders.locks.offline'),
          onPress: check,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { height: 200 } });

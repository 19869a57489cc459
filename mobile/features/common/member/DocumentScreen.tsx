import { calls, DOCUMENT_KINDS, DOCUMENT_NOTICE_DAYS, type Member } from '@tallyrun/contract';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttachTile, ChoiceField, DateField } from '@/components/form';
import { PhotoField } from '@/components/form/PhotoField';
import {
  ActionBar,
  DetailHeader,
  FILL,
  IconBadge,
  Inline,
  Loaded,
  Screen,
  ScrollBody,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useDraftForm } from '@/hooks/form.hooks';
import { useMember } from '@/hooks/members.hooks';
import { useTeamActions } from '@/hooks/team.hooks';
import { PDF, pickPdf } from '@/services/pick-document';
import { toast } from '@/stores/feedback.store';
import { documentName } from '@/utils/document-name';
import { goBack } from '@/utils/go-back';

interface Typed {
  kind: string;
  expiresAt: string | null;
  photo: { localFile: string } | null;
  pdf: { localFile: string; title: string } | null;
}

const BLANK: Typed = { kind: 'licence', expiresAt: null, photo: null, pdf: null };
const SCHEMA = calls.addDocument.body.pick(['kind', 'expiresAt']);

export function DocumentScreen() {
  const { t } = useTranslation();
  const worker = useMember(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen header={<DetailHeader title={t('documents.add')} subtitle={worker.data?.name} />}>
      <Loaded read={worker}>{(data) => <DocumentForm worker={data} />}</Loaded>
    </Screen>
  );
}

function DocumentForm({ worker }: { worker: Member }) {
  const { t } = useTranslation();
  const team = useTeamActions();
  const { control, setValue, submit } = useDraftForm({
    name: `document:${worker.id}`,
    schema: SCHEMA,
    defaults: BLANK,
  });
  const [photo, pdf] = useWatch({ control, name: ['photo', 'pdf'] });
  const file = pdf
    ? { ...pdf, contentType: PDF }
    : photo && { ...photo, contentType: 'image/jpeg' };

  const save = submit(async ({ kind, expiresAt = null }, origin) => {
    if (!file) return false;
    await team.addDocument(worker, { kind, expiresAt }, file, origin);
    toast(t('documents.saved'));
    goBack();
  });

  return (
    <>
      <ScrollBody>
        <ChoiceField
          control={control}
          name="kind"
          as="chips"
          label={t('documents.kind')}
          options={DOCUMENT_KINDS.map((value) => ({ value, label: documentName(t, value) }))}
        />
        <Inline gap={SPACE.gap}>
          {!pdf && (
            <View style={FILL}>
              <PhotoField
                control={control}
                name="photo"
                label={t('photo.add')}
                hint={t('documents.photoHint')}
              />
            </View>
          )}
          {!photo && (
            <View style={FILL}>
              <AttachTile
                icon="file-text"
                addLabel={t('documents.addPdf')}
                hint={t('documents.pdfHint')}
                removeLabel={t('documents.removePdf')}
                onAdd={async () => setValue('pdf', await pickPdf())}
                onRemove={() => setValue('pdf', null)}
              >
                {pdf && (
                  <View style={styles.pdf}>
                    <IconBadge icon="file-text" />
                    <Text variant="label" center numberOfLines={2}>
                      {pdf.title}
                    </Text>
                  </View>
                )}
              </AttachTile>
            </View>
          )}
        </Inline>
        <DateField
          control={control}
          name="expiresAt"
          optional
          label={t('documents.expiry')}
          hint={t('documents.expiryHint', { days: DOCUMENT_NOTICE_DAYS })}
        />
      </ScrollBody>
      <ActionBar
        main={{
          label: t('common.save'),
          icon: 'check-circle',
          locked: !file && t('documents.fileFirst'),
          onPress: save,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ pdf: { alignItems: 'center', gap: SPACE.tight, padding: 28 } });

import { DOCUMENT_NOTICE_DAYS, type DocumentRef } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '@/components/photo/Photo';
import { PhotoViewer } from '@/components/photo/ZoomablePhoto';
import { IconButton, PendingPill, Pill, Row, RowGroup, SectionTitle } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDocuments, useTeamActions } from '@/hooks/team.hooks';
import type { Shown } from '@/services/outbox/preview';
import { PDF } from '@/services/pick-document';
import { confirm } from '@/stores/feedback.store';
import { documentName } from '@/utils/document-name';

export function DocumentList({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const documents = useDocuments(memberId);
  return (
    <>
      <SectionTitle>{t('documents.title')}</SectionTitle>
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        <Row
          icon="plus"
          title={t('documents.add')}
          detail={t('documents.addDetail')}
          onPress={() => router.push(`/member/${memberId}/document`)}
        />
      </RowGroup>
    </>
  );
}

function DocumentRow({ document }: { document: Shown<DocumentRef> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeamActions();
  const [viewing, setViewing] = useState(false);
  const { kind, expiresAt, fileKey, localFile, contentType } = document;
  const name = documentName(t, kind);
  const photo = contentType === PDF ? undefined : { fileKey, localFile, label: name };
  const openPdf = fileKey ? () => team.sharePdf(document) : undefined;

  async function remove() {
    const question = {
      title: t('documents.deleteTitle'),
      message: t('documents.deleteMessage', { name }),
      action: t('common.delete'),
    };
    if (await confirm({ ...question, tone: 'danger', icon: 'trash-2' }))
      await team.deleteDocument(document);
  }

  return (
    <>
      <Row
        icon="file-text"
        tone="neutral"
        picture={photo && <Photo thumbnail {...photo} />}
        title={name}
        detail={
          expiresAt
            ? t('documents.until', { date: format.date(expiresAt) })
            : t('documents.noExpiry')
        }
        chevron={false}
        onPress={photo ? () => setViewing(true) : openPdf}
        pill={
          document.pending ? (
            <PendingPill />
          ) : (
            expiresAt !== null && <ExpiryPill days={format.daysUntil(expiresAt)} />
          )
        }
        control={
          <IconButton icon="trash-2" label={t('documents.delete', { name })} onPress={remove} />
        }
      />
      {viewing && photo && <PhotoViewer {...photo} onClose={() => setViewing(false)} />}
    </>
  );
}

function ExpiryPill({ days }: { days: number }) {
  const { t } = useTranslation();
  if (days < 0) return <Pill tone="danger" label={t('documents.expired')} />;
  if (days > DOCUMENT_NOTICE_DAYS) return null;
  return (
    <Pill tone="warning" label={days === 0 ? t('units.today') : t('units.days', { count: days })} />
  );
}

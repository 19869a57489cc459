import type { DocumentRef } from '@tallyrun/contract';
import { shareDownload } from '@/services/media.api';
import { membersApi } from '@/services/members.api';
import { previewedList } from '@/services/outbox/preview';
import { PDF } from '@/services/pick-document';
import { teamApi } from '@/services/team.api';
import { useRead } from './read.hooks';

export function useDocuments(memberId: string) {
  const { data, writes } = useRead(membersApi.one(memberId));
  return previewedList(writes, 'document', data?.documents ?? []).filter(
    (document) => document.memberId === memberId,
  );
}

const teamActions = {
  ...teamApi,
  sharePdf: ({ fileKey }: DocumentRef) =>
    shareDownload('getMedia', { params: { fileKey } }, 'document.pdf', PDF),
};

export const useTeamActions = () => teamActions;

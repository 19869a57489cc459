import { membersApi } from '@/services/members.api';
import { previewedList } from '@/services/outbox/preview';
import { teamApi } from '@/services/team.api';
import { useRead } from './read.hooks';

export function useDocuments(memberId: string) {
  const { data, writes } = useRead(membersApi.one(memberId));
  return previewedList(writes, 'document', data?.documents ?? []).filter(
    (document) => document.memberId === memberId,
  );
}

export const useTeamActions = () => teamApi;

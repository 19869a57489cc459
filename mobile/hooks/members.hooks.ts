import { membersApi } from '@/services/members.api';
import { previewedMember } from '@/services/previews/members';
import { useRead } from './read.hooks';

export function useWorkers() {
  const { data, writes, ...read } = useRead(membersApi.workers());
  return {
    ...read,
    data: data && { items: data.items.map((worker) => previewedMember(writes, worker)) },
  };
}

export function useMember(id: string) {
  const { data, writes, ...read } = useRead(membersApi.one(id));
  return { ...read, data: data && previewedMember(writes, data) };
}

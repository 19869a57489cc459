import { membersApi } from '@/services/members.api';
import { previewedMembers } from '@/services/previews/members';
import { useRead } from './read.hooks';

export function useWorkers() {
  const { data, writes, ...read } = useRead(membersApi.workers());
  return {
    ...read,
    data: data && { items: previewedMembers(writes, data.items) },
  };
}

export function useMember(id: string) {
  const { data, writes, ...read } = useRead(membersApi.one(id));
  return { ...read, data: data && previewedMembers(writes, [data])[0] };
}

import { useEffect, useState } from 'react';
import { keptFiles } from '@/services/kept-files';
import { mediaApi } from '@/services/media.api';
import { keepPhoto, pickFromGallery } from '@/services/photos';
import { useSessionStore } from '@/stores/session.store';

/** A photo that is still on the phone, or one that the server has. The phone's wins. */
export interface PhotoRef {
  localFile?: string | null;
  fileKey?: string | null;
}

export function usePhotoSource({ localFile, fileKey }: PhotoRef, size?: 'thumbnail') {
  const token = useSessionStore(({ session }) => session?.token);
  const [local, setLocal] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (!localFile) return;
    const opening = keptFiles.uriOf(localFile);
    void opening.then((uri) => setLocal({ name: localFile, uri }));
    return () => void opening.then(keptFiles.releaseUri);
  }, [localFile]);

  if (localFile) return local?.name === localFile && local.uri ? { uri: local.uri } : null;
  return fileKey ? mediaApi.source(fileKey, token, size) : null;
}

const photoActions = {
  keep: keepPhoto,
  pickFromGallery,
  share: mediaApi.sharePhoto,
};

export const usePhotoActions = () => photoActions;

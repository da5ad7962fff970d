import { useEffect, useState } from 'react';

import { useIsAppActive } from '@/hooks/common/useIsAppActive';
import { useServices } from '@/hooks/common/useServices';

const PAGE_SIZE = 90;

/** `uris` is undefined until the first page arrives. An unreadable library counts as empty. */
export function useLibraryPhotos() {
  const { roomPhotos } = useServices();
  const isAppActive = useIsAppActive();
  const [uris, setUris] = useState<string[]>();
  const [offset, setOffset] = useState(0);

  // Runs again in the foreground, because photos may have been taken, or shared in Settings.
  useEffect(() => {
    if (!isAppActive) return;
    const prependPage = (page: string[]) =>
      setUris((loadedUris = []) => [...new Set([...page, ...loadedUris])]);
    roomPhotos.listLibraryPhotos(0, PAGE_SIZE).then(prependPage, () => prependPage([]));
  }, [roomPhotos, isAppActive]);

  useEffect(() => {
    if (offset === 0) return;
    const appendPage = (page: string[]) =>
      // A photo taken between two pages shifts the rest, which would repeat one.
      setUris((loadedUris = []) => [...new Set([...loadedUris, ...page])]);
    roomPhotos.listLibraryPhotos(offset, PAGE_SIZE).then(appendPage, () => appendPage([]));
  }, [roomPhotos, offset]);

  return { uris, loadNextPage: () => setOffset(uris?.length ?? 0) };
}

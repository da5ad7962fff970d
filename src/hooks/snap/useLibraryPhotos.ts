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

  // Runs again in the foreground, because Settings may have granted access to more photos.
  useEffect(() => {
    if (!isAppActive) return;
    const appendPage = (page: string[]) =>
      // A photo taken between two pages shifts the rest, which would repeat one.
      setUris((loadedUris = []) => [...new Set([...loadedUris, ...page])]);
    roomPhotos.listLibraryPhotos(offset, PAGE_SIZE).then(appendPage, () => appendPage([]));
  }, [roomPhotos, offset, isAppActive]);

  return { uris, loadNextPage: () => setOffset(uris?.length ?? 0) };
}

import { useEffect, useState, type ComponentType } from 'react';

import { useServices } from '@/hooks/common/useServices';
import type { ArViewProps } from '@/services/ar';

export type ArSupport =
  | { status: 'checking' }
  | { status: 'unsupported' }
  | { status: 'supported'; ArView: ComponentType<ArViewProps> };

/** Loads the AR library. One that fails to load counts as unsupported, which has a fallback. */
export function useArSupport(): ArSupport {
  const { ar } = useServices();
  const [support, setSupport] = useState<ArSupport>({ status: 'checking' });

  useEffect(() => {
    ar.loadView().then(
      (ArView) => setSupport(ArView ? { status: 'supported', ArView } : { status: 'unsupported' }),
      () => setSupport({ status: 'unsupported' }),
    );
  }, [ar]);

  return support;
}

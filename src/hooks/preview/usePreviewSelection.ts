import { useState } from 'react';

import { useSubmitRequest } from '@/hooks/common/useSubmitRequest';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { isConnectionError } from '@/services/api/errors';
import { api, type RugDetail, type Variant } from '@/services/api/generatedApi';
import { findClosestSize } from '@/utils/variants';

export interface PreviewSelection {
  rug: RugDetail;
  variant: Variant;
}

/** The rug and size on show. The current rug stays until another has loaded, so AR keeps running. */
export function usePreviewSelection(initialSelection: PreviewSelection) {
  const [fetchRug] = api.useLazyGetRugQuery();
  const submitRequest = useSubmitRequest();
  const showToast = useToast();
  const [selection, setSelection] = useState(initialSelection);
  const [loadingRugId, setLoadingRugId] = useState<string | null>(null);

  /** Keeps the size as close as the new rug allows. Resolves false if the rug did not change. */
  async function selectRug(rugId: string): Promise<boolean> {
    setLoadingRugId(rugId);
    const { data: rug, error } = await submitRequest(() => fetchRug({ rugId }));
    setLoadingRugId(null);
    const variant = rug && findClosestSize(rug.variants, selection.variant);
    if (rug && variant) {
      setSelection({ rug, variant });
      return true;
    }
    if (!isConnectionError(error)) showToast({ message: t('preview.unavailable.title') });
    return false;
  }

  return {
    ...selection,
    loadingRugId,
    selectRug,
    selectVariant: (variant: Variant) => setSelection({ rug: selection.rug, variant }),
  };
}

import { useCallback } from 'react';

import { useServices } from '@/hooks/common/useServices';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import type { SharedText } from '@/services/sharing';

interface SharedRug {
  name: string;
  shareUrl: string;
}

/** Returns a function that opens the share sheet with a rug's name and public link. */
export function useShareRug(): (rug: SharedRug) => Promise<void> {
  const shareText = useShareText();
  return useCallback(
    ({ name, shareUrl }) =>
      shareText({ message: t('sharing.rugMessage', { name }), url: shareUrl }),
    [shareText],
  );
}

/** Like `useShareRug`, for one message that lists several rugs. */
export function useShareRugs(): (rugs: readonly SharedRug[]) => Promise<void> {
  const shareText = useShareText();
  return useCallback(
    (rugs) => {
      const entries = rugs.map(({ name, shareUrl }) => `${name}\n${shareUrl}`);
      return shareText({ message: [t('sharing.listHeading'), ...entries].join('\n\n') });
    },
    [shareText],
  );
}

function useShareText(): (content: SharedText) => Promise<void> {
  const { sharing } = useServices();
  const showToast = useToast();
  return useCallback(
    (content) =>
      sharing.shareText(content).catch(() => showToast({ message: t('sharing.failed') })),
    [sharing, showToast],
  );
}

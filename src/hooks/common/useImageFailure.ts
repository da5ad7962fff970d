import { useState } from 'react';

/** Unmount the image while `hasFailed`; clearing the failure then loads it again. */
export function useImageFailure(imageUrl: string) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return {
    hasFailed: failedUrl === imageUrl,
    reportFailure: () => setFailedUrl(imageUrl),
    clearFailure: () => setFailedUrl(null),
  };
}

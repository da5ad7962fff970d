import type { ArService } from '@/services/ar';

import { getPreviewOverrides } from '../previewOverrides';
import { StillRoomArView } from './StillRoomArView';

export const ar: ArService = {
  loadView: async () => (getPreviewOverrides().ar === 'unsupported' ? null : StillRoomArView),
};

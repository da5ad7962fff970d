import type { UploadService } from '@/services/uploads';

export function createFakeUploads(): jest.Mocked<UploadService> {
  return { appendPhoto: jest.fn().mockResolvedValue(undefined) };
}

import type { SharingService } from '@/services/sharing';

export function createFakeSharing(): jest.Mocked<SharingService> {
  return { shareText: jest.fn(async (_content) => undefined) };
}

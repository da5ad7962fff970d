import type { SavedAddress } from '@/services/api/generatedApi';

type Locality = Pick<SavedAddress, 'city' | 'region' | 'postalCode'>;

/** "Portland, OR 97205" */
export function formatLocality({ city, region, postalCode }: Locality): string {
  return [city, `${region} ${postalCode}`.trim()].filter(Boolean).join(', ');
}

export function formatStreet({ line1, line2 }: Pick<SavedAddress, 'line1' | 'line2'>): string {
  return [line1, line2].filter(Boolean).join(', ');
}

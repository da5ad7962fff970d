import type { Material } from '@/services/api/generatedApi';

import { formatMaterials } from '../rugLabels';

it.each<[Material[], string]>([
  [['wool'], 'Wool'],
  [['wool', 'silk'], 'Wool and silk'],
  [['wool', 'silk', 'jute'], 'Wool, silk and jute'],
])('names the materials %j', (materials, expected) => {
  expect(formatMaterials(materials)).toBe(expected);
});

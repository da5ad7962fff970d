import { t } from '@/i18n';

import { findColorFamily } from './colorFamilies';
import { convertHexToLab } from './lab';

/** The name of the nearest color family, such as "Beige". */
export function formatColorName(hex: string): string {
  return t(`catalog.color.${findColorFamily(convertHexToLab(hex))}`);
}

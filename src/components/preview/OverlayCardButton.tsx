import { Button } from '@/components/common/Button';

import { MAX_OVERLAY_FONT_SCALE } from './layout';

interface OverlayCardButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  onPress(): void;
}

export function OverlayCardButton({ variant = 'secondary', ...props }: OverlayCardButtonProps) {
  return <Button {...props} variant={variant} compact maxFontScale={MAX_OVERLAY_FONT_SCALE} />;
}

import Lock from 'lucide-react-native/icons/lock';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';

interface CheckoutBarProps {
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function CheckoutBar(props: CheckoutBarProps) {
  return (
    <>
      <Button label={t('cart.checkout.action')} icon={Lock} {...props} />
      <Text variant="caption" color="foregroundMuted" align="center" maxFontSizeMultiplier={1.3}>
        {t('cart.checkout.caption')}
      </Text>
    </>
  );
}

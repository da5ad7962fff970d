import Lock from 'lucide-react-native/icons/lock';

import { Button } from '@/components/common/Button';
import { usePayOrder } from '@/hooks/cart/usePayOrder';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { t } from '@/i18n';

interface ResumePaymentButtonProps {
  orderId: string;
  checkoutUrl: string;
}

export function ResumePaymentButton({ orderId, checkoutUrl }: ResumePaymentButtonProps) {
  const [resumePayment, isPaying] = useExclusiveAction(usePayOrder());
  return (
    <Button
      icon={Lock}
      label={t('cart.checkout.resume')}
      loading={isPaying}
      onPress={() => resumePayment(orderId, checkoutUrl)}
    />
  );
}

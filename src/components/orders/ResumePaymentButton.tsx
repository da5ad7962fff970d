import Lock from 'lucide-react-native/icons/lock';

import { Button } from '@/components/common/Button';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { usePayOrder } from '@/hooks/usePayOrder';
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

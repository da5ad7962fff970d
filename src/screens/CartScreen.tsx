import { CartContent } from '@/components/cart/CartContent';
import { CartContentSkeleton } from '@/components/cart/CartContentSkeleton';
import { CartNotices } from '@/components/cart/CartNotices';
import { CheckoutBar } from '@/components/cart/CheckoutBar';
import { PendingPaymentNotice } from '@/components/cart/PendingPaymentNotice';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useCartItemCount } from '@/hooks/cart/useCart';
import { useCartPage } from '@/hooks/cart/useCartPage';
import { useCheckout } from '@/hooks/cart/useCheckout';
import { useDeliveryAddress } from '@/hooks/cart/useDeliveryAddress';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';

export function CartScreen() {
  const openTab = useOpenTab();
  const itemCount = useCartItemCount();
  const { query, refreshCart } = useCartPage();
  const delivery = useDeliveryAddress();
  const { startCheckout, isCheckingOut } = useCheckout({
    refreshCart,
    fetchAddress: delivery.fetchAddress,
  });

  const header = <StackHeader title={t('cart.title')} />;
  const checkoutBar = (
    <CheckoutBar loading={isCheckingOut} disabled={itemCount === 0} onPress={startCheckout} />
  );
  const skeleton = (
    <Screen header={header}>
      <CartContentSkeleton />
    </Screen>
  );

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {({ lines, shop }) => (
        <Screen header={header} bottomBar={lines.length > 0 && checkoutBar}>
          {!isCheckingOut && <PendingPaymentNotice />}
          <CartNotices lines={lines} />
          {lines.length > 0 ? (
            <CartContent lines={lines} shop={shop} delivery={delivery} />
          ) : (
            <EmptyView
              illustration="rolledRug"
              title={t('cart.empty.title')}
              message={t('cart.empty.message')}
              actionLabel={t('cart.empty.action')}
              onActionPress={() => openTab('Search', { query: '' })}
            />
          )}
        </Screen>
      )}
    </QueryBoundary>
  );
}

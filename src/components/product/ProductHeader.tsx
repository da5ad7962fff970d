import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CartButton } from '@/components/cart/CartButton';
import { FloatingHeader } from '@/components/common/FloatingHeader';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { t } from '@/i18n';
import { MAX_HEADER_FONT_SCALE, sizes } from '@/theme';

interface ProductHeaderProps {
  /** True once the gallery has scrolled away; the header then shows `title` and `action`. */
  solid?: boolean;
  title?: string;
  action?: ReactNode;
}

export function ProductHeader({ solid = false, title, action }: ProductHeaderProps) {
  const goBack = useGoBack();
  const isNarrow = useIsNarrowWindow();
  return (
    <FloatingHeader solid={solid}>
      <IconButton
        icon={ChevronLeft}
        variant={solid ? 'plain' : 'glass'}
        label={t('common.back')}
        onPress={goBack}
      />
      {solid && (
        <Text
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={[styles.title, action && !isNarrow ? styles.titleBesideAction : null]}
        >
          {title}
        </Text>
      )}
      {solid && action}
      <CartButton variant={solid ? 'plain' : 'overlay'} />
    </FloatingHeader>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Balances the extra button on the right, so that the title stays centered.
  titleBesideAction: { marginLeft: sizes.touchTarget },
});

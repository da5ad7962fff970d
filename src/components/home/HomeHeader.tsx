import { StyleSheet } from 'react-native';

import { CartButton } from '@/components/cart/CartButton';
import { FloatingHeader } from '@/components/common/FloatingHeader';
import { FocusedStatusBar } from '@/components/common/FocusedStatusBar';
import { Text } from '@/components/common/Text';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { t } from '@/i18n';
import { MAX_HEADER_FONT_SCALE, spacing, ThemeProvider, useTheme } from '@/theme';

export function HomeHeader({ overHero }: { overHero: boolean }) {
  const { scheme } = useTheme();
  // The offline banner takes the top inset, and the status bar then lies over the banner.
  const isUnderStatusBar = useScreenInsets().top > 0;
  return (
    <FloatingHeader solid={!overHero}>
      {overHero && isUnderStatusBar && <FocusedStatusBar style="light" />}
      <ThemeProvider scheme={overHero ? 'dark' : scheme}>
        <Text variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.wordmark}>
          {t('common.appName')}
        </Text>
        <CartButton variant={overHero ? 'overlay' : 'plain'} />
      </ThemeProvider>
    </FloatingHeader>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginLeft: spacing.sm, fontSize: 26, lineHeight: 34 },
});

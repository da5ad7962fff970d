import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import type { HomeHero as HomeHeroData } from '@/services/api/generatedApi';
import { durationsMs, sizes, spacing, ThemeProvider, themes, withAlpha } from '@/theme';
import { toImagePlaceholder } from '@/utils/imagePlaceholder';

import { useHeroHeight } from './useHeroHeight';

const getShade = (alpha: number) => withAlpha(themes.dark.colors.background, alpha);
const HEADER_GRADIENT = [getShade(0.82), getShade(0.58), getShade(0)] as const;
/** The fade has a fixed height, so that text of any size starts on the same shade. */
const FADE_GRADIENT = [getShade(0), getShade(0.64)] as const;
const TEXT_GRADIENT = [getShade(0.64), getShade(0.92)] as const;

export function HomeHero({ hero }: { hero: HomeHeroData }) {
  const navigation = useNavigation();
  const minHeight = useHeroHeight();
  const name = hero.rugName;

  return (
    <ThemeProvider scheme="dark">
      <View style={[styles.hero, { minHeight }]}>
        <Image
          accessibilityLabel=""
          source={hero.imageUrl}
          placeholder={toImagePlaceholder(hero.imagePlaceholder)}
          placeholderContentFit="cover"
          contentFit="cover"
          priority="high"
          transition={durationsMs.normal}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient colors={HEADER_GRADIENT} style={styles.headerShade} />
        <LinearGradient colors={FADE_GRADIENT} style={styles.fade} />
        <LinearGradient colors={TEXT_GRADIENT} style={styles.text}>
          <Text variant="overline">{t('home.heroOverline')}</Text>
          <Text variant="display">{t('home.heroTitle')}</Text>
          <PressableScale
            aria-label={t('home.heroLink', { name })}
            onPress={() => navigation.navigate('Product', { rugId: hero.rugId })}
            style={styles.rugLink}
          >
            <Text variant="caption" style={styles.rugName}>
              {hero.isVisualization ? t('home.heroVisualization', { name }) : name}
            </Text>
            <Icon icon={ChevronRight} size={14} />
          </PressableScale>
        </LinearGradient>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    // With the fade, this keeps large text below the floating header.
    paddingTop: sizes.header * 2,
    backgroundColor: themes.dark.colors.imageBackground,
  },
  headerShade: { position: 'absolute', top: 0, left: 0, right: 0, height: '35%' },
  fade: { height: 72 },
  text: { gap: spacing.xs, paddingHorizontal: spacing.page },
  rugLink: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    marginTop: -spacing.sm,
  },
  rugName: { flexShrink: 1 },
});

import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { sizes, useTheme, withAlpha } from '@/theme';

import type { MainTabParamList } from './types';

const TAB_ICONS = {
  Home: House,
  Search: Search,
  Studio: Sparkles,
  Wishlist: Heart,
  Account: UserRound,
};
// Android draws no blur here, so its tint alone must keep the labels legible.
const TINT_ALPHA = Platform.OS === 'android' ? 0.97 : 0.84;

function TabBarBackground() {
  const { colors, scheme } = useTheme();
  return (
    <BlurView tint={scheme} intensity={70} style={StyleSheet.absoluteFill}>
      <View style={[styles.tint, { backgroundColor: withAlpha(colors.background, TINT_ALPHA) }]} />
    </BlurView>
  );
}

export function useTabScreenOptions() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return ({ route }: { route: { name: keyof MainTabParamList } }): BottomTabNavigationOptions => ({
    headerShown: false,
    tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
    title: t(`common.tabs.${route.name}`),
    tabBarHideOnKeyboard: Platform.OS === 'android',
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: [styles.bar, { height: sizes.tabBar + bottom, borderTopColor: colors.border }],
    tabBarBackground: () => <TabBarBackground />,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={TAB_ICONS[route.name]}
        size={23}
        color={focused ? 'primary' : 'foregroundMuted'}
      />
    ),
    tabBarLabel: ({ focused, children }) => (
      <Text
        variant={focused ? 'captionStrong' : 'caption'}
        color={focused ? 'primary' : 'foregroundMuted'}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {children}
      </Text>
    ),
  });
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', paddingTop: 2, elevation: 0 },
  tint: { flex: 1 },
  label: { fontSize: 11, lineHeight: 14 },
});

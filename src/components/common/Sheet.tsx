import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { t } from '@/i18n';
import { createStyles, durationsMs, radii, spacing } from '@/theme';

import { Backdrop } from './Backdrop';
import { BottomBar } from './BottomBar';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

const SLIDE_DISTANCE = 240;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Set to false when the content scrolls itself; it then gets no padding. */
  scrollable?: boolean;
}

export function Sheet(props: SheetProps) {
  return (
    <ModalFrame visible={props.visible} label={props.title} onClose={props.onClose}>
      <Backdrop onPress={props.onClose} />
      <SheetPanel {...props} />
    </ModalFrame>
  );
}

function SheetPanel({ title, onClose, footer, scrollable = true, children }: SheetProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      offsetY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose inset the panel already includes.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <Animated.View style={[styles.panel, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {scrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        ) : (
          children
        )}
        {footer ? <BottomBar>{footer}</BottomBar> : <View style={{ height: insets.bottom }} />}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    width: 36,
    height: spacing.xs,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.page,
  },
}));

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { duration: 200, dampingRatio: 0.7 };
const PRESSED_SCALE_CHANGE = 0.03;
const PRESSED_OPACITY_CHANGE = 0.18;
const DISABLED_OPACITY = 0.45;

export interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Reanimated skips the spring when the system reduces motion. */
export function PressableScale({
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = props.disabled && !props['aria-busy'] ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * PRESSED_OPACITY_CHANGE,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_CHANGE }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, animatedStyle]}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, PRESS_SPRING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, PRESS_SPRING));
        onPressOut?.(event);
      }}
      onPress={(event) => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress?.(event);
      }}
    />
  );
}

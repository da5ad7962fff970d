import { StyleSheet, View, type ViewProps } from 'react-native';

export function ColorStripes({ colors, style }: { colors: string[] } & Pick<ViewProps, 'style'>) {
  return (
    <View aria-hidden style={[styles.stripes, style]}>
      {colors.map((backgroundColor, index) => (
        <View key={index} style={[styles.stripe, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stripes: { flexDirection: 'row', overflow: 'hidden' },
  stripe: { flex: 1 },
});

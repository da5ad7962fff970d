import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Divider } from './Divider';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** A row that expands to show a paragraph. */
export function Disclosure({ title, text }: { title: string; text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <PressableScale
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </PressableScale>
      {isExpanded && (
        <Text color="foregroundMuted" style={styles.text}>
          {text}
        </Text>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  text: { paddingBottom: spacing.lg },
});

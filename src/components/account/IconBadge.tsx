import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { createStyles, radii } from '@/theme';

export function IconBadge({ icon, size = 56 }: { icon: LucideIcon; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon icon={icon} size={size * 0.45} color="primary" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
}));

import { ScrollView, View } from 'react-native';

import { t } from '@/i18n';
import { createStyles, radii, spacing } from '@/theme';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  return (
    <ModalFrame visible={visible} label={title} onClose={onCancel}>
      <Backdrop onPress={onCancel} />
      <View style={styles.container}>
        <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="title">{title}</Text>
          <Text color="foregroundMuted" style={styles.message}>
            {message}
          </Text>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button variant="ghost" label={cancelLabel} onPress={onCancel} />
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    maxHeight: '80%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
}));

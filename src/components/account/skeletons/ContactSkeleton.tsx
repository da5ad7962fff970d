import { StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/common/EmptyView';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { StackHeader } from '@/components/common/StackHeader';
import { t } from '@/i18n';
import { radii, sizes, spacing } from '@/theme';

import { LineSkeleton } from './LineSkeleton';

/** Only the button and the email link depend on the shop's settings. */
export function ContactSkeleton() {
  return (
    <Screen header={<StackHeader title={t('help.contact.title')} />}>
      <EmptyView
        illustration="yarn"
        title={t('help.contact.heading')}
        message={t('help.contact.message')}
      >
        <SkeletonGroup style={styles.actions}>
          <Skeleton width={200} height={sizes.button} radius={radii.md} />
          <View style={styles.link}>
            <LineSkeleton width={152} />
          </View>
        </SkeletonGroup>
      </EmptyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.lg },
  link: { height: sizes.touchTarget, justifyContent: 'center' },
});

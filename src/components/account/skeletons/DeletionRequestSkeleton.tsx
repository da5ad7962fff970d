import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { StackHeader } from '@/components/common/StackHeader';
import { t } from '@/i18n';
import { radii, sizes, spacing } from '@/theme';

import { LineSkeleton } from './LineSkeleton';
import { RowGroupSkeleton } from './RowGroupSkeleton';
import { PageIntroduction } from '../PageIntroduction';

/** The badge and heading need no data, so they render in their final position. */
export function DeletionRequestSkeleton() {
  return (
    <Screen
      header={<StackHeader title={t('deletion.title')} />}
      bottomBar={<Skeleton height={sizes.button} radius={radii.md} />}
    >
      <PageIntroduction icon={UserRoundX} title={t('deletion.heading')}>
        <SkeletonGroup style={styles.content}>
          <View>
            <LineSkeleton />
            <LineSkeleton />
            <LineSkeleton width="40%" />
          </View>
          <RowGroupSkeleton rowCount={2} subtitleLineCount={2} />
        </SkeletonGroup>
      </PageIntroduction>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.page } });

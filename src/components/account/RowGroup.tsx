import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { spacing } from '@/theme';

/** A card of list rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xxs } });

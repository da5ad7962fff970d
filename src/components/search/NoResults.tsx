import { Image } from 'expo-image';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { EmptyView } from '@/components/common/EmptyView';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import type { CategoryTile } from '@/services/api/generatedApi';
import { createStyles, radii, spacing } from '@/theme';
import { clearFilters, createRequest, type SearchRequest } from '@/utils/searchRequest';

interface NoResultsProps {
  request: SearchRequest;
  nearbyCategories: CategoryTile[];
  onChange: (request: SearchRequest) => void;
}

export function NoResults({ request, nearbyCategories, onChange }: NoResultsProps) {
  const styles = useStyles();
  return (
    <Screen>
      <EmptyView
        illustration="yarn"
        title={t('search.empty.title')}
        message={t('search.empty.message')}
        actionLabel={t('search.clearFilters')}
        onActionPress={() => onChange(clearFilters(request))}
      >
        {nearbyCategories.length > 0 && (
          <Text variant="overline" color="foregroundMuted" align="center" style={styles.heading}>
            {t('search.empty.nearby')}
          </Text>
        )}
        <View style={styles.categories}>
          {nearbyCategories.map(({ id, name, heroImageUrl }) => (
            <Chip
              key={id}
              label={name}
              leading={
                <Image accessibilityLabel="" source={heroImageUrl} style={styles.thumbnail} />
              }
              onPress={() => onChange(createRequest({ categoryId: id }))}
            />
          ))}
        </View>
      </EmptyView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { marginTop: spacing.xl },
  categories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  thumbnail: {
    width: 26,
    height: 26,
    marginLeft: -spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.imageBackground,
  },
}));

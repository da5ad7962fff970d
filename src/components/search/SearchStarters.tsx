import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useQueryHistory } from '@/hooks/search/useQueryHistory';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { QueryRow } from './QueryRow';

const EXAMPLE_KEYS = ['room', 'budget', 'runner', 'round'] as const;

/** Recent searches and example queries, for an empty field. */
export function SearchStarters({ onSubmit }: { onSubmit: (query: string) => void }) {
  const { queries, removeQuery, clearQueries } = useQueryHistory();
  const examples = EXAMPLE_KEYS.map((key) => t(`search.examples.${key}`));

  return (
    <>
      {queries.length > 0 && (
        <View>
          <SectionHeading
            title={t('search.recent')}
            actionLabel={t('search.clearRecent')}
            onActionPress={clearQueries}
          />
          {queries.map((query) => (
            <QueryRow
              key={query}
              icon={Clock}
              label={query}
              onPress={() => onSubmit(query)}
              action={
                <IconButton
                  compact
                  icon={X}
                  color="foregroundMuted"
                  label={t('search.removeRecent', { query })}
                  onPress={() => removeQuery(query)}
                  style={styles.removeButton}
                />
              }
            />
          ))}
        </View>
      )}
      <View>
        <SectionHeading title={t('search.examplesTitle')} />
        {examples.map((query) => (
          <QueryRow key={query} icon={Sparkles} label={query} onPress={() => onSubmit(query)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.sm } });

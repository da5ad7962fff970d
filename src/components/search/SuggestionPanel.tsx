import { ScrollView, StyleSheet } from 'react-native';

import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { createStyles, spacing } from '@/theme';

import { SearchStarters } from './SearchStarters';
import { SuggestionList } from './SuggestionList';

interface SuggestionPanelProps {
  text: string;
  onSubmit: (query: string) => void;
}

/** Covers the results, which stay mounted so that Cancel returns to the same scroll position. */
export function SuggestionPanel({ text, onSubmit }: SuggestionPanelProps) {
  const styles = useStyles();
  const { bottom } = useScreenInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[StyleSheet.absoluteFill, styles.panel]}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
    >
      {text ? (
        <SuggestionList text={text} onSubmit={onSubmit} />
      ) : (
        <SearchStarters onSubmit={onSubmit} />
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { backgroundColor: colors.background },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page },
}));

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CartButton } from '@/components/cart/CartButton';
import { LinkButton } from '@/components/common/LinkButton';
import { Screen } from '@/components/common/Screen';
import { useSearchDraft } from '@/hooks/search/useSearchDraft';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { SearchField } from './SearchField';
import { SuggestionPanel } from './SuggestionPanel';

interface SearchLayoutProps extends PropsWithChildren {
  query: string;
  onSubmit: (query: string) => void;
}

/** Owns the typed text, so that a keystroke renders the field and suggestions but not `children`. */
export function SearchLayout({ query, onSubmit, children }: SearchLayoutProps) {
  const { draft, setDraft, closeDraft, submitQuery } = useSearchDraft(onSubmit);
  const isEditing = draft !== null;
  const text = draft ?? query;

  const header = (
    <View style={styles.header}>
      <SearchField
        value={text}
        isEditing={isEditing}
        onFocus={() => setDraft(text)}
        onChangeText={setDraft}
        onSubmitEditing={() => submitQuery(text)}
        onClear={() => (isEditing ? setDraft('') : onSubmit(''))}
      />
      {isEditing ? (
        <LinkButton label={t('common.cancel')} onPress={closeDraft} style={styles.cancelButton} />
      ) : (
        <CartButton />
      )}
    </View>
  );

  return (
    <Screen scrollable={false} header={header}>
      <View aria-hidden={isEditing} style={styles.results}>
        {children}
      </View>
      {isEditing && <SuggestionPanel text={text.trim()} onSubmit={submitQuery} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.page,
    paddingRight: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  cancelButton: { paddingLeft: spacing.xs, paddingRight: spacing.sm },
  results: { flex: 1 },
});

import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';

import { RugImage } from '@/components/catalog/RugImage';
import { PressableScale } from '@/components/common/PressableScale';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Text } from '@/components/common/Text';
import { useOpenRug } from '@/hooks/catalog/useOpenRug';
import { useQuerySuggestions } from '@/hooks/search/useQuerySuggestions';
import { t } from '@/i18n';
import type { RugCard } from '@/services/api/generatedApi';
import { radii, spacing } from '@/theme';
import { formatFromPrice, formatMaterials } from '@/utils/rugLabels';

import { QueryRow } from './QueryRow';

interface SuggestionListProps {
  text: string;
  onSubmit: (query: string) => void;
}

export function SuggestionList({ text, onSubmit }: SuggestionListProps) {
  const { queries, rugs } = useQuerySuggestions(text);
  return (
    <>
      <View>
        <QueryRow
          icon={CornerDownLeft}
          label={t('search.searchFor', { query: text })}
          onPress={() => onSubmit(text)}
        />
        {queries.map((query) => (
          <QueryRow key={query} icon={Search} label={query} onPress={() => onSubmit(query)} />
        ))}
      </View>
      {rugs.length > 0 && (
        <View style={styles.rugs}>
          <SectionHeading title={t('search.rugSuggestions')} />
          {rugs.map((rug) => (
            <RugSuggestion key={rug.id} rug={rug} />
          ))}
        </View>
      )}
    </>
  );
}

function RugSuggestion({ rug }: { rug: RugCard }) {
  const openRug = useOpenRug();
  const price = formatFromPrice(rug);
  return (
    <PressableScale onPress={() => openRug(rug)} style={styles.rugRow}>
      <RugImage rug={rug} style={styles.image} />
      <View style={styles.labels}>
        <Text variant="heading">{rug.name}</Text>
        <Text variant="caption" color="foregroundMuted">
          {formatMaterials(rug.materials)} · {price}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  rugs: { gap: spacing.sm },
  rugRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 52, borderRadius: radii.sm },
  labels: { flex: 1 },
});

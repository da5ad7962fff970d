import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';

import { COLOR_FAMILIES } from '@/components/catalog/ColorSwatch';
import { Button } from '@/components/common/Button';
import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import type { StudioStep } from '@/hooks/studio/useStudioStep';
import { t } from '@/i18n';
import type { ColorChoice } from '@/store/studioSlice';
import { FAMILY_SHADES } from '@/utils/color/colorFamilies';

import { ChoiceQuestion } from './ChoiceQuestion';
import { ColorStripes } from './ColorStripes';
import type { Option } from './OptionCard';

function buildOption(value: ColorChoice, label: string, colors: string[]): Option<ColorChoice> {
  return { value, label, picture: <ColorStripes colors={colors} style={styles.stripes} /> };
}

export function ColorQuestion({ step }: { step: StudioStep }) {
  const navigation = useNavigation();
  const { draft, saveAnswer } = useStudioDraft();
  const { snapPalette } = draft;
  const snapOptions = snapPalette ? [buildOption('snap', t('studio.color.snap'), snapPalette)] : [];
  const familyOptions = COLOR_FAMILIES.map((family) =>
    buildOption(family, t(`catalog.color.${family}`), FAMILY_SHADES[family]),
  );

  return (
    <ChoiceQuestion
      step={step}
      layout="swatch"
      value={draft.color}
      onChange={(color) => saveAnswer({ color })}
      options={[...snapOptions, ...familyOptions]}
    >
      <Button
        variant="secondary"
        icon={Camera}
        label={t(snapPalette ? 'studio.color.retakeSnap' : 'studio.color.takeSnap')}
        onPress={() => navigation.navigate('RoomSnap')}
      />
    </ChoiceQuestion>
  );
}

const styles = StyleSheet.create({ stripes: { flex: 1 } });

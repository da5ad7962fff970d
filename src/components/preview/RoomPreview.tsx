import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useAddToCart } from '@/hooks/cart/useAddToCart';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useArSupport } from '@/hooks/preview/useArSupport';
import { usePreviewCapture, type CaptureSource } from '@/hooks/preview/usePreviewCapture';
import { usePreviewSelection, type PreviewSelection } from '@/hooks/preview/usePreviewSelection';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { formatSize } from '@/utils/sizes';

import { ArMode } from './ar/ArMode';
import { ChangeRugButton } from './ChangeRugButton';
import { ChipRow } from './ChipRow';
import { layoutStyles, MAX_OVERLAY_FONT_SCALE } from './layout';
import { ModeTabs } from './ModeTabs';
import { PhotoMode } from './photo/PhotoMode';
import { RugPickerSheet } from './picker/RugPickerSheet';
import { PreviewPanel } from './PreviewPanel';
import { SampleRoomMode } from './rooms/SampleRoomMode';
import { ShutterButton } from './ShutterButton';
import type { PreviewMode } from './types';

export function RoomPreview({ initialSelection }: { initialSelection: PreviewSelection }) {
  const unitSystem = useUnitSystem();
  const addToCart = useAddToCart();
  const arSupport = useArSupport();
  const { rug, variant, loadingRugId, selectRug, selectVariant } =
    usePreviewSelection(initialSelection);
  const [requestedMode, setRequestedMode] = useState<PreviewMode>('ar');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [captureSource, setCaptureSource] = useState<CaptureSource | null>(null);
  const { saveCapture, shareLastCapture } = usePreviewCapture(captureSource);

  const isArUnsupported = arSupport.status === 'unsupported';
  const modes: PreviewMode[] = isArUnsupported ? ['photo', 'rooms'] : ['ar', 'photo', 'rooms'];
  const mode = modes.includes(requestedMode) ? requestedMode : 'photo';
  const modeProps = { rug, variant, captureRef: setCaptureSource, onModeChange: setRequestedMode };

  async function changeRug(rugId: string) {
    if (await selectRug(rugId)) setIsPickerVisible(false);
  }

  return (
    <View style={layoutStyles.fill}>
      {mode === 'ar' && <ArMode {...modeProps} support={arSupport} />}
      <PhotoMode {...modeProps} isActive={mode === 'photo'} isArUnsupported={isArUnsupported} />
      {mode === 'rooms' && <SampleRoomMode {...modeProps} />}
      <PreviewPanel>
        <View style={styles.row}>
          <ModeTabs modes={modes} activeMode={mode} onChange={setRequestedMode} />
          {shareLastCapture && (
            <IconButton
              icon={Share}
              label={t('preview.capture.shareLabel')}
              onPress={shareLastCapture}
            />
          )}
        </View>
        <ChipRow
          key={rug.id}
          label={t('preview.sizes')}
          options={rug.variants}
          selectedId={variant.id}
          inset={spacing.page}
          getLabel={(option) => formatSize(option, unitSystem, rug.shape)}
          onSelect={selectVariant}
        />
        <View style={styles.row}>
          <View style={layoutStyles.fill}>
            <ChangeRugButton rug={rug} variant={variant} onPress={() => setIsPickerVisible(true)} />
          </View>
          <ShutterButton onPress={saveCapture} />
          <View style={styles.cartColumn}>
            <Button
              label={t('preview.addToCart')}
              maxFontScale={MAX_OVERLAY_FONT_SCALE}
              compact
              style={styles.cartButton}
              onPress={() => addToCart(rug, variant)}
            />
          </View>
        </View>
      </PreviewPanel>
      <RugPickerSheet
        visible={isPickerVisible}
        currentRugId={rug.id}
        loadingRugId={loadingRugId}
        onSelect={changeRug}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  cartButton: { paddingHorizontal: spacing.md },
  cartColumn: { flex: 1, alignItems: 'flex-end' },
});

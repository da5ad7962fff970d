import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { RoomIllustration } from '@/components/studio/RoomIllustration';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import type { SnapFailure } from '@/hooks/snap/useRoomPhoto';
import { t } from '@/i18n';
import { FAMILY_SHADES } from '@/utils/color/colorFamilies';

import { PrivacyBadge } from './PrivacyBadge';

const { orange, beige, blue, green, yellow } = FAMILY_SHADES;
const EXAMPLE_PALETTE = [orange[1], beige[1], blue[2], green[2], yellow[1]];

interface SourceChooserProps {
  failure?: SnapFailure;
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
  onOpenCamera(): void;
  onOpenLibrary(): void;
  onOpenSettings(): void;
}

function getDenial({ isCameraDenied, isLibraryDenied }: SourceChooserProps) {
  if (isCameraDenied) return isLibraryDenied ? 'bothDenied' : 'cameraDenied';
  return isLibraryDenied ? 'libraryDenied' : null;
}

function SourceButtons(props: SourceChooserProps) {
  const { isCameraDenied, isLibraryDenied, onOpenCamera, onOpenLibrary, onOpenSettings } = props;
  const openTab = useOpenTab();

  if (isCameraDenied && isLibraryDenied) {
    return (
      <>
        <Button label={t('snap.chooser.openSettings')} onPress={onOpenSettings} />
        <Button
          variant="secondary"
          label={t('snap.chooser.openStudio')}
          onPress={() => openTab('Studio')}
        />
      </>
    );
  }
  return (
    <>
      {!isCameraDenied && (
        <Button icon={Camera} label={t('snap.chooser.takePhoto')} onPress={onOpenCamera} />
      )}
      {!isLibraryDenied && (
        <Button
          icon={Images}
          variant={isCameraDenied ? 'primary' : 'secondary'}
          label={t('snap.chooser.choosePhoto')}
          onPress={onOpenLibrary}
        />
      )}
    </>
  );
}

export function SourceChooser(props: SourceChooserProps) {
  const { failure, onOpenSettings } = props;
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const denial = getDenial(props);
  const hasNotice = Boolean(failure ?? denial);
  const isIllustrated = !hasNotice || !(isNarrow || isLargeText);

  return (
    <Screen
      header={<StackHeader title={t('snap.title')} />}
      bottomBar={<SourceButtons {...props} />}
    >
      {failure && (
        <Notice
          tone="error"
          title={t(`snap.problem.${failure}Title`)}
          message={t(`snap.problem.${failure}Message`)}
        />
      )}
      {denial && (
        <Notice
          tone="warning"
          title={t(`snap.problem.${denial}Title`)}
          message={t(`snap.problem.${denial}Message`)}
          actionLabel={denial === 'bothDenied' ? undefined : t('snap.chooser.openSettings')}
          onActionPress={onOpenSettings}
        />
      )}
      {isIllustrated && <RoomIllustration roomType="living_room" palette={EXAMPLE_PALETTE} />}
      <Text variant={isNarrow ? 'title' : 'display'}>{t('snap.chooser.title')}</Text>
      <Text color="foregroundMuted">{t('snap.chooser.message')}</Text>
      <PrivacyBadge label={t('snap.chooser.privacy')} style={styles.badge} />
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: 0, paddingVertical: 0 } });

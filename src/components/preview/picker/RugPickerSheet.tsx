import { useState } from 'react';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { PICKER_SOURCES, type PickerSource } from '@/hooks/preview/usePickerRugs';
import { t } from '@/i18n';

import { RugPickerList, type RugPickerListProps } from './RugPickerList';

interface RugPickerSheetProps extends Omit<RugPickerListProps, 'source'> {
  visible: boolean;
  onClose(): void;
}

export function RugPickerSheet({ visible, onClose, ...listProps }: RugPickerSheetProps) {
  const [source, setSource] = useState<PickerSource>('similar');

  return (
    <Sheet visible={visible} title={t('preview.changeRug')} onClose={onClose}>
      <SegmentedControl
        label={t('preview.picker.source')}
        options={PICKER_SOURCES.map((value) => ({
          value,
          label: t(`preview.picker.sources.${value}`),
        }))}
        value={source}
        onChange={setSource}
      />
      <RugPickerList source={source} {...listProps} />
    </Sheet>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceOptions } from '@/components/places/PlaceOptions';
import { Button, RowGroup, SelectField, Sheet, SwitchRow } from '@/components/ui';
import type { Place } from '@/types/api.gen';

import type { BestOrder } from './useBestOrder';

interface BestOrderSheetProps {
  bestOrder: BestOrder;
  onDismiss: () => void;
}

export function BestOrderSheet({ bestOrder, onDismiss }: BestOrderSheetProps): ReactElement {
  const { t } = useTranslation('routes');
  const { options, setOptions, applyBestOrder } = bestOrder;
  const [isPlacePickerVisible, setIsPlacePickerVisible] = useState(false);

  function setEndPlace(endPlace: Place | undefined): void {
    setOptions({ ...options, endPlace });
    setIsPlacePickerVisible(false);
  }

  function submitOptions(): void {
    onDismiss();
    void applyBestOrder();
  }

  return (
    <>
      <Sheet
        visible
        title={t('bestOrder.options')}
        subtitle={t('bestOrder.subtitle')}
        onDismiss={onDismiss}
        footer={<Button icon="flash" label={t('bestOrder.apply')} onPress={submitOptions} />}
      >
        <SelectField
          icon="flag-outline"
          label={t('bestOrder.endPlace')}
          value={options.endPlace?.name}
          placeholder={t('bestOrder.anyEnd')}
          onPress={() => setIsPlacePickerVisible(true)}
        />
        <RowGroup>
          <SwitchRow
            title={t('bestOrder.keepDueTimes')}
            caption={t('bestOrder.keepDueTimesCaption')}
            value={options.keepsDueTimes}
            onValueChange={(keepsDueTimes) => setOptions({ ...options, keepsDueTimes })}
          />
        </RowGroup>
      </Sheet>
      <Sheet
        visible={isPlacePickerVisible}
        scroll={false}
        title={t('bestOrder.endPlace')}
        onDismiss={() => setIsPlacePickerVisible(false)}
        footer={
          options.endPlace && (
            <Button variant="secondary" label={t('bestOrder.clearEnd')} onPress={() => setEndPlace(undefined)} />
          )
        }
      >
        <PlaceOptions selectedIds={options.endPlace ? [options.endPlace.id] : []} onPress={setEndPlace} />
      </Sheet>
    </>
  );
}

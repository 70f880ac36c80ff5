import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawerMessage } from '@/components/map/DrawerMessage';
import { WorkerPicker } from '@/components/workers/WorkerPicker';

interface EmptyHistoryProps {
  membershipId: string;
  /** Absent when there is no other worker to choose. */
  onWorkerChange?: (membershipId: string) => void;
  banner: ReactNode;
}

/** The drawer's content for a date with neither shifts nor stops. */
export function EmptyHistory({ membershipId, onWorkerChange, banner }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation('history', { keyPrefix: 'empty' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <DrawerMessage
      icon="calendar-clear"
      title={t('title')}
      message={t('message')}
      action={onWorkerChange && { label: t('action'), icon: 'people', onPress: () => setIsPickerVisible(true) }}
    >
      {banner}
      {onWorkerChange && (
        <WorkerPicker
          visible={isPickerVisible}
          selectedId={membershipId}
          onDismiss={() => setIsPickerVisible(false)}
          onSelect={(worker) => {
            setIsPickerVisible(false);
            onWorkerChange(worker.membershipId);
          }}
        />
      )}
    </DrawerMessage>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { WorkerPicker } from '@/components/workers/WorkerPicker';
import { useWorkers } from '@/hooks/useWorkers';

interface WorkerFieldProps {
  label: string;
  membershipId?: string;
  excludedId?: string;
  error?: string;
  hint?: string;
  onChange: (membershipId: string) => void;
}

export function WorkerField({ membershipId, excludedId, onChange, ...fieldProps }: WorkerFieldProps): ReactElement {
  const { t } = useTranslation('routes');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectedWorker = useWorkers().find((worker) => worker.membershipId === membershipId);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="person-outline"
        value={selectedWorker?.displayName}
        placeholder={t('reuse.chooseWorker')}
        onPress={() => setIsPickerVisible(true)}
      />
      <WorkerPicker
        visible={isPickerVisible}
        selectedId={membershipId}
        excludedId={excludedId}
        onDismiss={() => setIsPickerVisible(false)}
        onSelect={(worker) => {
          setIsPickerVisible(false);
          onChange(worker.membershipId);
        }}
      />
    </>
  );
}

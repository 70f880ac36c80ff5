import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Sheet } from '@/components/ui';
import type { MapWorker } from '@/types/api.gen';

import { WorkerRow } from './WorkerRow';

/** A longer list is virtualized, in a sheet of full height. */
const MAX_SHORT_LIST_LENGTH = 8;

interface WorkerGroupSheetProps {
  workers: MapWorker[];
  nowMs: number;
  onPressWorker: (membershipId: string) => void;
  onDismiss: () => void;
}

/** Lists the workers who share one position on the map. */
export function WorkerGroupSheet({ workers, nowMs, onPressWorker, onDismiss }: WorkerGroupSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const isShortList = workers.length <= MAX_SHORT_LIST_LENGTH;

  function renderWorker(worker: MapWorker): ReactElement {
    return <WorkerRow key={worker.membershipId} worker={worker} nowMs={nowMs} onPress={onPressWorker} />;
  }

  return (
    <Sheet visible title={t('workerGroup', { count: workers.length })} scroll={isShortList} onDismiss={onDismiss}>
      {isShortList ? (
        <View>{workers.map(renderWorker)}</View>
      ) : (
        <FlatList
          data={workers}
          keyExtractor={({ membershipId }) => membershipId}
          renderItem={({ item }) => renderWorker(item)}
        />
      )}
    </Sheet>
  );
}

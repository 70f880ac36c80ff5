import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Avatar, EmptyState, OptionRow, SearchField, Sheet } from '@/components/ui';
import { useWorkers } from '@/hooks/useWorkers';
import type { MapWorker } from '@/types/api.gen';
import { matchesQuery } from '@/utils/names';

/** A longer list is virtualized and has a search field. */
const MAX_SHORT_LIST_LENGTH = 8;

interface WorkerPickerProps {
  visible: boolean;
  selectedId?: string;
  excludedId?: string;
  onSelect: (worker: Pick<MapWorker, 'membershipId' | 'displayName'>) => void;
  onDismiss: () => void;
}

export function WorkerPicker({
  visible,
  selectedId,
  excludedId,
  onSelect,
  onDismiss,
}: WorkerPickerProps): ReactElement {
  const { t } = useTranslation('map');
  const [query, setQuery] = useState('');
  const workers = useWorkers().filter(({ membershipId }) => membershipId !== excludedId);
  const isShortList = workers.length <= MAX_SHORT_LIST_LENGTH;

  function renderWorker({ membershipId, displayName }: MapWorker): ReactElement {
    return (
      <OptionRow
        key={membershipId}
        title={displayName}
        leading={<Avatar name={displayName} />}
        isSelected={membershipId === selectedId}
        onPress={() => {
          setQuery('');
          onSelect({ membershipId, displayName });
        }}
      />
    );
  }

  return (
    <Sheet visible={visible} title={t('picker.title')} scroll={isShortList} onDismiss={onDismiss}>
      {workers.length === 0 && <EmptyState icon="people" title={t('picker.empty')} />}
      {isShortList ? (
        <View>{workers.map(renderWorker)}</View>
      ) : (
        <>
          <SearchField value={query} onChangeText={setQuery} placeholder={t('search.placeholder')} />
          <FlatList
            data={workers.filter(({ displayName }) => matchesQuery(displayName, query))}
            keyExtractor={({ membershipId }) => membershipId}
            renderItem={({ item }) => renderWorker(item)}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<EmptyState icon="search" title={t('search.empty')} />}
          />
        </>
      )}
    </Sheet>
  );
}

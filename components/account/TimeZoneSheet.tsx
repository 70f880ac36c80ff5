import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState, OptionRow, SearchField, Sheet } from '@/components/ui';
import { useServerNow } from '@/hooks/useServerNow';
import { selectLanguage } from '@/locales/i18n';
import { getLocalTime } from '@/utils/dates';
import { joinCaption } from '@/utils/format';
import { searchTimeZones } from '@/utils/timeZones';

interface TimeZoneSheetProps {
  value: string;
  onSelect: (timeZone: string) => void;
  onDismiss: () => void;
}

export function TimeZoneSheet({ value, onSelect, onDismiss }: TimeZoneSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const nowMs = useServerNow(60_000);
  const [query, setQuery] = useState('');

  return (
    <Sheet visible scroll={false} title={t('timeZone.label')} subtitle={t('timeZone.hint')} onDismiss={onDismiss}>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('timeZone.search')} />
      <FlatList
        data={searchTimeZones(query, value, selectLanguage([i18n.language]))}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { name, city, country } }) => (
          <OptionRow
            title={city}
            caption={joinCaption(country, getLocalTime(nowMs, name))}
            isSelected={name === value}
            onPress={() => {
              onDismiss();
              onSelect(name);
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="globe-outline" title={t('timeZone.noMatchTitle')} message={t('timeZone.noMatchMessage')} />
        }
      />
    </Sheet>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { Badge, Button, OptionRow, Row, RowGroup, Sheet } from '@/components/ui';
import type { ImportColumn, ImportField } from '@/types/api.gen';
import { assignField } from '@/utils/importRows';

interface ColumnsSheetProps {
  columns: ImportColumn[];
  isLoading: boolean;
  error: unknown;
  onChange: (fields: ImportField[]) => void;
  onDismiss: () => void;
}

const FIELDS: ImportField[] = [
  'name',
  'address',
  'worker',
  'dueTime',
  'lat',
  'lon',
  'coordinates',
  'phone',
  'notes',
  'radius',
  'ignored',
];

export function ColumnsSheet({ columns, isLoading, error, onChange, onDismiss }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation('imports');
  const [editedIndex, setEditedIndex] = useState<number>();
  const getColumnTitle = (index: number): string =>
    columns[index].header || t('columns.unnamed', { number: index + 1 });

  return (
    <>
      <Sheet
        visible
        title={t('columns.title')}
        subtitle={t('columns.subtitle')}
        onDismiss={onDismiss}
        footer={
          <>
            <ErrorBanner error={error} />
            <Button label={t('row.done')} loading={isLoading} onPress={onDismiss} />
          </>
        }
      >
        <RowGroup>
          {columns.map(({ sample, field }, index) => (
            <Row
              key={index}
              showChevron
              title={getColumnTitle(index)}
              caption={sample}
              captionLineCount={1}
              trailing={<Badge label={t(`fields.${field}`)} tone={field === 'ignored' ? 'neutral' : 'accent'} />}
              disabled={isLoading}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </RowGroup>
      </Sheet>
      {editedIndex !== undefined && (
        <Sheet
          visible
          title={getColumnTitle(editedIndex)}
          subtitle={t('columns.chooseField')}
          onDismiss={() => setEditedIndex(undefined)}
        >
          <RowGroup>
            {FIELDS.map((field) => (
              <OptionRow
                key={field}
                title={t(`fields.${field}`)}
                isSelected={field === columns[editedIndex].field}
                onPress={() => {
                  setEditedIndex(undefined);
                  onChange(assignField(columns, editedIndex, field));
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

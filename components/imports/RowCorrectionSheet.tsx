import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkerField } from '@/components/routes/WorkerField';
import { Banner, Button, ButtonRow, RowGroup, Sheet, SwitchRow, TextField, TimeField } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportKind } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';
import { type CorrectedRow, findRowsWithSameWorkerError, hasError, type RowCorrection } from '@/utils/importRows';
import { DEFAULT_RADIUS_M, truncateText } from '@/utils/places';

import { RowLocationField } from './RowLocationField';
import { useRowErrorText } from './useRowErrorText';

interface RowCorrectionSheetProps {
  kind: ImportKind;
  row: CorrectedRow;
  rows: CorrectedRow[];
  onCorrect: (targetRows: CorrectedRow[], correction: RowCorrection) => void;
  onDismiss: () => void;
}

/** Offers a remedy for each error of `row`. Every change applies at once, so closing the sheet loses nothing. */
export function RowCorrectionSheet({ kind, row, rows, onCorrect, onDismiss }: RowCorrectionSheetProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDistance } = useFormatters();
  const errorText = useRowErrorText(row.errors);
  const [appliesToSimilarRows, setAppliesToSimilarRows] = useState(true);
  const similarRows = findRowsWithSameWorkerError(rows, row);
  const isSkipped = row.status === 'skipped';
  const applyCorrection = (correction: RowCorrection): void => onCorrect([row], correction);

  // The map is tall, and would push a field with an error out of view.
  const isLocationLast = hasError(row.original, 'workerMissing', 'workerUnknown', 'workerAmbiguous', 'dueTimeInvalid');
  const locationField = (
    <RowLocationField
      row={row}
      fallbackCenter={rows.find(({ status }) => status === 'ready')?.location}
      onChange={(location) => applyCorrection({ location })}
    />
  );

  function toggleSkipped(): void {
    applyCorrection({ isSkipped: !isSkipped });
    onDismiss();
  }

  return (
    <Sheet
      visible
      title={row.original.name || t('preview.unnamed')}
      subtitle={joinCaption(
        t('rowNumber', { rowNumber: row.rowNumber }),
        truncateText(row.address, inputLimits.StreetAddress),
      )}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t(isSkipped ? 'row.include' : 'row.skip')} onPress={toggleSkipped} />
          <Button label={t('row.done')} onPress={onDismiss} />
        </ButtonRow>
      }
    >
      {row.status === 'ready' && <Banner tone="success" message={t('row.ready')} />}
      {errorText !== '' && <Banner message={errorText} />}
      {hasError(row.original, 'nameMissing') && (
        <TextField
          label={t('fields.name')}
          maxLength={inputLimits.Name.maxLength}
          value={row.name}
          onChangeText={(name) => applyCorrection({ name })}
        />
      )}
      {hasError(row, 'textTooLong') && (
        <Button
          variant="secondary"
          icon="cut-outline"
          label={t('row.shorten')}
          onPress={() => applyCorrection({ isTruncated: true })}
        />
      )}
      {hasError(row, 'radiusInvalid') && (
        <Button
          variant="secondary"
          label={t('row.defaultRadius', { radius: formatDistance(DEFAULT_RADIUS_M) })}
          onPress={() => applyCorrection({ radiusM: DEFAULT_RADIUS_M })}
        />
      )}
      {!isLocationLast && locationField}
      {kind === 'stops' && (
        <>
          <WorkerField
            label={t('fields.worker')}
            membershipId={row.membershipId}
            onChange={(membershipId) => onCorrect(appliesToSimilarRows ? similarRows : [row], { membershipId })}
          />
          {similarRows.length > 1 && (
            <RowGroup>
              <SwitchRow
                title={t('row.applyToAll')}
                caption={t('row.applyToAllCaption', { count: similarRows.length })}
                value={appliesToSimilarRows}
                onValueChange={setAppliesToSimilarRows}
              />
            </RowGroup>
          )}
          <TimeField
            label={t('fields.dueTime')}
            placeholder={t('row.estimatedTime')}
            value={row.dueTime}
            onChange={(dueTime) => applyCorrection({ dueTime })}
          />
        </>
      )}
      {hasError(row, 'dueTimeInvalid') && (
        <Button variant="text" label={t('row.estimateTime')} onPress={() => applyCorrection({ dueTime: null })} />
      )}
      {isLocationLast && locationField}
    </Sheet>
  );
}

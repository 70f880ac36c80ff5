import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { Banner, Button, GroupedList, playHaptic, Screen, useConfirm, useDiscardConfirmation } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import { useWorkers } from '@/hooks/useWorkers';
import { useConfirmImportMutation } from '@/store/importsApi';
import type { ImportResult } from '@/types/api.gen';
import { type CorrectedRow, correctRow, type RowCorrection, toImportRows } from '@/utils/importRows';

import { ImportRowItem } from './ImportRowItem';
import { ImportSummary } from './ImportSummary';
import { RowCorrectionSheet } from './RowCorrectionSheet';
import { StopScheduleRow } from './StopScheduleRow';
import type { ImportPreviewer, LoadedPreview } from './useImportPreview';
import { useStopSchedule } from './useStopSchedule';

interface ImportReviewProps {
  header: ReactNode;
  loaded: LoadedPreview;
  previewer: ImportPreviewer;
  initialDate?: string;
  onImported: (result: ImportResult) => void;
}

const SECTION_STATUSES = ['invalid', 'skipped', 'ready'] as const;

export function ImportReview({ header, loaded, previewer, initialDate, onImported }: ImportReviewProps): ReactElement {
  const { kind } = loaded.request.options;
  const { t } = useTranslation('imports');
  const { formatTime, getDate } = useFormatters();
  const nowMs = useServerNow(60_000);
  const workers = useWorkers();
  const confirmAction = useConfirm();
  const [confirmImport, confirmation] = useConfirmImportMutation();
  const { schedule, updateSchedule } = useStopSchedule(initialDate);
  const [corrections, setCorrections] = useState<Record<number, RowCorrection>>({});
  const [openRowNumber, setOpenRowNumber] = useState<number>();
  const confirmDiscard = useDiscardConfirmation(Object.keys(corrections).length > 0);

  const rows = useMemo(
    () => loaded.preview.rows.map((row) => correctRow(row, corrections[row.rowNumber])),
    [loaded.preview.rows, corrections],
  );
  const filterRows = (status: CorrectedRow['status']): CorrectedRow[] => rows.filter((row) => row.status === status);
  const readyCount = filterRows('ready').length;
  const isOverdue = ({ status, dueTime }: CorrectedRow): boolean =>
    status === 'ready' && dueTime !== undefined && schedule.date === getDate(nowMs) && dueTime < formatTime(nowMs);
  const overdueCount = kind === 'stops' ? rows.filter(isOverdue).length : 0;
  const openRow = rows.find(({ rowNumber }) => rowNumber === openRowNumber);

  function correctRows(targetRows: CorrectedRow[], correction: RowCorrection): void {
    const entries = targetRows.map(
      ({ rowNumber }) => [rowNumber, { ...corrections[rowNumber], ...correction }] as const,
    );
    setCorrections({ ...corrections, ...Object.fromEntries(entries) });
  }

  async function importRows(): Promise<void> {
    const invalidCount = filterRows('invalid').length;
    const isConfirmed =
      invalidCount === 0 ||
      (await confirmAction({
        title: t('preview.confirmTitle', { count: invalidCount }),
        message: t('preview.confirmMessage'),
        confirmLabel: t('preview.confirm'),
        cancelLabel: t('preview.keepFixing'),
      }));
    if (!isConfirmed) return;

    const { data } = await confirmImport({ kind, rows: toImportRows(rows), ...(kind === 'stops' && schedule) });
    if (data) {
      playHaptic('success');
      onImported(data);
    }
  }

  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        <>
          {overdueCount > 0 && <Banner message={t('preview.overdue', { count: overdueCount })} />}
          <ErrorBanner error={previewer.error ?? confirmation.error} />
          <Button
            icon={kind === 'stops' ? 'paper-plane' : 'checkmark'}
            label={readyCount > 0 ? t(`preview.submit.${kind}`, { count: readyCount }) : t('preview.nothingReady')}
            loading={confirmation.isLoading || previewer.isLoading}
            disabled={readyCount === 0}
            onPress={() => void importRows()}
          />
        </>
      }
    >
      <GroupedList
        header={
          <ImportSummary
            loaded={loaded}
            rows={rows}
            previewer={previewer}
            onChangeSource={() => confirmDiscard(previewer.clearPreview)}
          >
            {kind === 'stops' && <StopScheduleRow schedule={schedule} onChange={updateSchedule} />}
          </ImportSummary>
        }
        sections={SECTION_STATUSES.map((status) => {
          const data = filterRows(status);
          return { key: status, title: t(`preview.sections.${status}`, { count: data.length }), data };
        })}
        getKey={({ rowNumber }) => String(rowNumber)}
        renderRow={(row) => (
          <ImportRowItem
            row={row}
            isOverdue={overdueCount > 0 && isOverdue(row)}
            workerName={workers.find(({ membershipId }) => membershipId === row.membershipId)?.displayName}
            onPress={() => setOpenRowNumber(row.rowNumber)}
          />
        )}
      />
      {openRow && (
        <RowCorrectionSheet
          kind={kind}
          row={openRow}
          rows={rows}
          onCorrect={correctRows}
          onDismiss={() => setOpenRowNumber(undefined)}
        />
      )}
    </Screen>
  );
}

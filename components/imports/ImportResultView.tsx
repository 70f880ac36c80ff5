import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconTile, Row, RowGroup } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportKind, ImportResult } from '@/types/api.gen';

export function ImportResultView({ kind, result }: { kind: ImportKind; result: ImportResult }): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDistance } = useFormatters();
  const { notifiedWorkerCount, savedDistanceM, duplicateRowCount } = result;
  const createdCount = kind === 'stops' ? result.createdStopCount : result.createdPlaceCount;
  const hasDetails = notifiedWorkerCount > 0 || savedDistanceM > 0 || duplicateRowCount > 0;

  return (
    <>
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={createdCount > 0 ? t(`result.${kind}`, { count: createdCount }) : t('result.nothingNew')}
      />
      {hasDetails && (
        <RowGroup>
          {notifiedWorkerCount > 0 && (
            <Row
              leading={<IconTile icon="paper-plane" />}
              title={t('result.notified', { count: notifiedWorkerCount })}
            />
          )}
          {savedDistanceM > 0 && (
            <Row
              leading={<IconTile icon="flash" tone="success" />}
              title={t('result.saved', { distance: formatDistance(savedDistanceM) })}
              caption={t('result.savedCaption')}
            />
          )}
          {duplicateRowCount > 0 && (
            <Row
              leading={<IconTile icon="copy" tone="neutral" />}
              title={t('result.duplicates', { count: duplicateRowCount })}
              caption={t('result.duplicatesCaption')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup } from '@/components/ui';
import type { Stop } from '@/types/api.gen';

import { StopPhoto } from './StopPhoto';

/** What the worker reported at `stop`: the failure reason, the note and the photo. Renders nothing without them. */
export function StopOutcome({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation('workday');
  const { failureReason, hasPhoto, note } = stop;

  return (
    <>
      {failureReason || note ? (
        <RowGroup>
          {failureReason && (
            <Row
              leading={<IconTile icon="close" tone="danger" />}
              title={t('failure.title')}
              caption={t(`failureReasons.${failureReason}`)}
            />
          )}
          {note ? (
            <Row
              leading={<IconTile icon="create-outline" />}
              title={t('proof.note')}
              caption={note}
              captionLineCount={0}
            />
          ) : null}
        </RowGroup>
      ) : null}
      {hasPhoto && <StopPhoto stop={stop} />}
    </>
  );
}

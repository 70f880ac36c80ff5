import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, IconTile, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { joinCaption } from '@/utils/format';
import type { CorrectedRow } from '@/utils/importRows';

import { useRowErrorText } from './useRowErrorText';

interface ImportRowItemProps {
  row: CorrectedRow;
  workerName?: string;
  /** Whether the due time of a ready row has already passed. */
  isOverdue: boolean;
  onPress: () => void;
}

const STATUS_TILES: Record<CorrectedRow['status'], { icon: IconName; tone: Tone }> = {
  ready: { icon: 'checkmark', tone: 'success' },
  invalid: { icon: 'warning', tone: 'warning' },
  skipped: { icon: 'remove', tone: 'neutral' },
};

export function ImportRowItem({ row, workerName, isOverdue, onPress }: ImportRowItemProps): ReactElement {
  const { t } = useTranslation('imports');
  const errorText = useRowErrorText(row.errors);
  return (
    <Row
      title={row.name || t('preview.unnamed')}
      caption={joinCaption(t('rowNumber', { rowNumber: row.rowNumber }), workerName, row.address)}
      captionLineCount={2}
      leading={<IconTile {...STATUS_TILES[row.status]} />}
      titleAccessory={row.dueTime !== undefined && <Text variant="bodyStrong">{row.dueTime}</Text>}
      onPress={onPress}
    >
      {(row.status === 'invalid' || isOverdue) && (
        <Text variant="label" color="warning">
          {isOverdue ? t('row.overdue', { time: row.dueTime }) : errorText}
        </Text>
      )}
    </Row>
  );
}

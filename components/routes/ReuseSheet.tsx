import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconTile, Row, RowGroup, Sheet } from '@/components/ui';
import type { Itinerary } from '@/types/api.gen';
import { isStopOpen } from '@/utils/stops';

import { CopySheet } from './CopySheet';
import { RepeatSheet } from './RepeatSheet';
import { TransferSheet } from './TransferSheet';
import { useWeekdayText } from './useWeekdayText';

interface ReuseSheetProps {
  itinerary: Itinerary;
  /** Present while the planner has unsaved changes, which disables the actions. */
  onSaveChanges?: () => void;
  isSaving: boolean;
  onDismiss: () => void;
}

export function ReuseSheet({ itinerary, onSaveChanges, isSaving, onDismiss }: ReuseSheetProps): ReactElement {
  const { t } = useTranslation('routes');
  const { describeRecurrence } = useWeekdayText();
  const [action, setAction] = useState<'copy' | 'repeat' | 'transfer'>();
  const hasUnsavedChanges = onSaveChanges !== undefined;
  const hasOpenStops = itinerary.stops.some(isStopOpen);

  if (action === 'copy') return <CopySheet itinerary={itinerary} onDismiss={onDismiss} />;
  if (action === 'repeat') return <RepeatSheet itinerary={itinerary} onDismiss={onDismiss} />;
  if (action === 'transfer') return <TransferSheet itinerary={itinerary} onDismiss={onDismiss} />;

  return (
    <Sheet
      visible
      title={t('reuse.title')}
      onDismiss={onDismiss}
      footer={hasUnsavedChanges && <Button label={t('reuse.saveChanges')} loading={isSaving} onPress={onSaveChanges} />}
    >
      {hasUnsavedChanges && <Banner message={t('reuse.saveFirst')} />}
      <RowGroup>
        <Row
          leading={<IconTile icon="copy" />}
          title={t('copy.title')}
          caption={t('copy.caption')}
          disabled={hasUnsavedChanges}
          onPress={() => setAction('copy')}
        />
        <Row
          leading={<IconTile icon="repeat" />}
          title={t('repeat.title')}
          caption={describeRecurrence(itinerary.repeatWeekdays) ?? t('repeat.caption')}
          disabled={hasUnsavedChanges}
          onPress={() => setAction('repeat')}
        />
        <Row
          leading={<IconTile icon="swap-horizontal" />}
          title={t('transfer.title')}
          caption={t(hasOpenStops || hasUnsavedChanges ? 'transfer.caption' : 'transfer.noOpenStops')}
          disabled={hasUnsavedChanges || !hasOpenStops}
          onPress={() => setAction('transfer')}
        />
      </RowGroup>
    </Sheet>
  );
}

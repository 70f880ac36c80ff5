import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StopStateBadge } from '@/components/stops/StopStateBadge';
import { useStopCaption } from '@/components/stops/useStopCaption';
import { Badge, Button, ButtonRow, Caption, Icon, Row, SectionLabel, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Stop } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';
import { getStopStatus } from '@/utils/stops';

import { StopCard } from './StopCard';
import { useHasJustChanged } from './useHasJustChanged';
import { useStopActions } from './useStopActions';
import { useTravelCaption } from './useTravelCaption';

export function NextStopCard({ stop, onOpen }: { stop: Stop; onOpen: () => void }): ReactElement {
  const { t } = useTranslation('workday');
  const { formatTime } = useFormatters();
  const { completeStop, openDirections } = useStopActions(stop);
  const scheduleCaption = useStopCaption(stop);
  const travelCaption = useTravelCaption(stop);
  const status = getStopStatus(stop);
  const isOnSchedule = status === 'pending';
  const instructions = stop.instructions || stop.place.accessNotes;
  const hasJustAdvanced = useHasJustChanged(stop.id);

  return (
    <>
      <SectionLabel>
        {t(status === 'arrived' || status === 'leftUnfinished' ? `stops.${status}` : 'stops.next')}
      </SectionLabel>
      <StopCard stop={stop}>
        <Row
          title={stop.place.name}
          caption={joinCaption(stop.place.address, travelCaption)}
          onPress={onOpen}
          showChevron={false}
          titleAccessory={
            <>
              {isOnSchedule ? (
                <Badge tone="warning" label={t('stops.due', { time: formatTime(stop.dueAt) })} />
              ) : (
                <StopStateBadge stop={stop} />
              )}
              <Icon name="chevron-forward" size={18} color="textSecondary" />
            </>
          }
        >
          {!isOnSchedule && <Caption>{scheduleCaption}</Caption>}
          {instructions ? (
            <Text variant="label" color="accent" numberOfLines={2}>
              {instructions}
            </Text>
          ) : null}
        </Row>
        <ButtonRow>
          <Button variant="secondary" label={t('stop.openInMaps')} onPress={openDirections} />
          <Button icon="checkmark" label={t('stop.markDone')} disabled={hasJustAdvanced} onPress={completeStop} />
        </ButtonRow>
      </StopCard>
    </>
  );
}

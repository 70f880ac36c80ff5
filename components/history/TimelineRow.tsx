import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StopReport } from '@/components/stops/StopReport';
import { StopStateBadge } from '@/components/stops/StopStateBadge';
import { useStopCaption } from '@/components/stops/useStopCaption';
import { Badge, IconTile, Row, type IconName } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Stop, StopState } from '@/types/api.gen';
import { getSecondsBetween, type Instant } from '@/utils/dates';
import { formatDuration, joinCaption } from '@/utils/format';
import { getStopTone } from '@/utils/stops';
import type { TimelineEntry } from '@/utils/timeline';

const STOP_ICONS: Record<StopState, IconName> = {
  pending: 'time-outline',
  late: 'alarm',
  arrived: 'location',
  done: 'checkmark',
  failed: 'close',
  missed: 'alert-circle',
};

/** Ignores seconds, so that the result equals the difference between the two times that are shown beside it. */
function formatRangeDuration(start: Instant, end: Instant): string {
  return formatDuration(getSecondsBetween(startOfMinute(start).getTime(), end));
}

function useTimeRangeText(): (start: Instant, end: Instant | undefined) => string {
  const { t } = useTranslation('history');
  const { formatTime } = useFormatters();
  return (start, end) =>
    end === undefined
      ? t('since', { time: formatTime(start) })
      : t('timeRange', { start: formatTime(start), end: formatTime(end) });
}

function StopTimelineRow({ stop, onPress }: { stop: Stop; onPress?: () => void }): ReactElement {
  const { t } = useTranslation('history');
  const formatTimeRange = useTimeRangeText();
  const statusCaption = useStopCaption(stop);
  const { state, arrivedAt, doneAt, dueAt, isOnTime } = stop;
  const isDoneLate = state === 'done' && isOnTime === false;
  const hasVisit = arrivedAt !== undefined && doneAt !== undefined && getSecondsBetween(arrivedAt, doneAt) >= 60;

  function renderBadge(): ReactElement {
    if (isDoneLate) {
      const duration = formatDuration(getSecondsBetween(dueAt, arrivedAt ?? doneAt ?? dueAt));
      return <Badge tone="danger" label={t('lateBy', { duration })} />;
    }
    return state === 'done' && isOnTime ? <Badge tone="success" label={t('onTime')} /> : <StopStateBadge stop={stop} />;
  }

  return (
    <>
      <Row
        title={stop.place.name}
        caption={
          hasVisit
            ? joinCaption(formatTimeRange(arrivedAt, doneAt), formatRangeDuration(arrivedAt, doneAt))
            : joinCaption(statusCaption, state === 'arrived' && isOnTime && t('arrivedOnTime'))
        }
        leading={
          isDoneLate ? (
            <IconTile icon="alarm" tone="danger" />
          ) : (
            <IconTile icon={STOP_ICONS[state]} tone={getStopTone(stop)} />
          )
        }
        badge={renderBadge()}
        onPress={onPress}
      />
      <StopReport stop={stop} indent={52} />
    </>
  );
}

export function TimelineRow({ entry, onPress }: { entry: TimelineEntry; onPress?: () => void }): ReactElement {
  const { t } = useTranslation('history');
  const { formatTime } = useFormatters();
  const formatTimeRange = useTimeRangeText();
  const rowProps = { onPress, showChevron: false };

  switch (entry.type) {
    case 'stop':
      return <StopTimelineRow stop={entry.stop} onPress={onPress} />;
    case 'shiftStart':
      return (
        <Row
          {...rowProps}
          title={t('started')}
          caption={formatTime(entry.timeMs)}
          leading={<IconTile icon="play" tone="success" />}
        />
      );
    case 'shiftEnd': {
      const { endReason = 'worker', state } = entry.shift;
      const caption = joinCaption(formatTime(entry.timeMs), endReason !== 'worker' && t(`endReason.${endReason}`));
      const leading = <IconTile icon="stop" tone={state === 'autoEnded' ? 'warning' : 'neutral'} />;
      return <Row {...rowProps} title={t('ended')} caption={caption} leading={leading} />;
    }
    case 'break': {
      const caption = joinCaption(formatTimeRange(entry.timeMs, entry.endedAt), t('notShared'));
      return (
        <Row {...rowProps} title={t('break')} caption={caption} leading={<IconTile icon="pause" tone="neutral" />} />
      );
    }
    case 'gap': {
      const duration = formatRangeDuration(entry.timeMs, entry.endedAt);
      const caption = joinCaption(formatTimeRange(entry.timeMs, entry.endedAt), duration);
      return (
        <Row
          {...rowProps}
          title={t('gap')}
          caption={caption}
          leading={<IconTile icon="cloud-offline" tone="warning" />}
        />
      );
    }
  }
}

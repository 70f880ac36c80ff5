import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StopStateBadge } from '@/components/stops/StopStateBadge';
import { useStopCaption } from '@/components/stops/useStopCaption';
import { Button, ButtonRow, type IconName, IconTile, Row, RowGroup, Text } from '@/components/ui';
import type { Stop } from '@/types/api.gen';

import { StopCard } from './StopCard';
import { useStopActions } from './useStopActions';

/** Where and when `stop` is, and what the admin wrote about it. */
export function StopInformation({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation('workday');
  const { callContact, openDirections } = useStopActions(stop);
  const scheduleCaption = useStopCaption(stop);
  const { accessNotes, address, contactPhone } = stop.place;
  const allDetails: { icon: IconName; title: string; text: string }[] = [
    { icon: 'clipboard-outline', title: t('stop.instructions'), text: stop.instructions },
    { icon: 'key-outline', title: t('stop.accessNotes'), text: accessNotes },
  ];
  const details = allDetails.filter(({ text }) => text !== '');

  return (
    <>
      <StopCard stop={stop}>
        <Row
          title={address || t('stop.noAddress')}
          caption={scheduleCaption}
          titleAccessory={<StopStateBadge stop={stop} />}
        >
          {contactPhone ? (
            <Text selectable variant="caption" color="textSecondary">
              {t('stop.contact', { phone: contactPhone })}
            </Text>
          ) : null}
          {stop.failureReason && (
            <Text variant="caption" color="danger">
              {t(`failureReasons.${stop.failureReason}`)}
            </Text>
          )}
        </Row>
        <ButtonRow>
          <Button variant="secondary" icon="navigate-outline" label={t('stop.openInMaps')} onPress={openDirections} />
          {contactPhone ? (
            <Button variant="secondary" icon="call-outline" label={t('stop.call')} onPress={callContact} />
          ) : null}
        </ButtonRow>
      </StopCard>
      {details.length > 0 && (
        <RowGroup>
          {details.map(({ icon, title, text }) => (
            <Row key={icon} leading={<IconTile icon={icon} />} title={title} caption={text} captionLineCount={0} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

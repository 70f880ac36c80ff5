import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, Row } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Place } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';

export function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }): ReactElement {
  const { t } = useTranslation('places');
  const { formatDistance } = useFormatters();
  return (
    <Row
      title={place.name}
      caption={joinCaption(place.address, formatDistance(place.radiusM))}
      captionLineCount={2}
      leading={<IconTile icon="location" />}
      titleAccessory={place.alertOnArrival && <Badge label={t('alertOn')} tone="accent" />}
      onPress={onPress}
    />
  );
}

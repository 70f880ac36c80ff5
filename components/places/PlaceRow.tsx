import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, Row } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Place } from '@/types/api.gen';

export function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }): ReactElement {
  const { t } = useTranslation('places');
  const { formatDistance } = useFormatters();
  return (
    <Row
      showChevron
      title={place.name}
      caption={[place.address, formatDistance(place.radiusM)].filter(Boolean).join(' · ')}
      captionLineCount={2}
      leading={<IconTile icon="location" />}
      trailing={place.alertOnArrival && <Badge label={t('alertOn')} tone="accent" />}
      onPress={onPress}
    />
  );
}

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, Row } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Place } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';

interface PlaceRowProps {
  place: Place;
  onPress: (place: Place) => void;
}

/** Memoized, so that a keystroke in the search field does not render the list's rows. */
export const PlaceRow = memo(function PlaceRow({ place, onPress }: PlaceRowProps): ReactElement {
  const { t } = useTranslation('places');
  const { formatDistance } = useFormatters();
  return (
    <Row
      title={place.name}
      caption={joinCaption(place.address, formatDistance(place.radiusM))}
      captionLineCount={2}
      leading={<IconTile icon="location" />}
      titleAccessory={place.alertOnArrival && <Badge label={t('alertOn')} tone="accent" />}
      onPress={() => onPress(place)}
    />
  );
});

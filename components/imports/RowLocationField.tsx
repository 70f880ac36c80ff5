import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressRow } from '@/components/places/AddressRow';
import { LocationPicker } from '@/components/places/LocationPicker';
import { Button, RowGroup, SectionLabel } from '@/components/ui';
import type { AddressMatch, Coordinate } from '@/types/api.gen';
import type { CorrectedRow } from '@/utils/importRows';
import { DEFAULT_RADIUS_M } from '@/utils/places';

interface RowLocationFieldProps {
  row: CorrectedRow;
  /** Where the map starts for a row with neither a location nor a candidate. */
  fallbackCenter?: Coordinate;
  onChange: (location: Coordinate) => void;
}

/** Offers the row's candidate addresses, and a map to check or pin its location. */
export function RowLocationField({ row, fallbackCenter, onChange }: RowLocationFieldProps): ReactElement {
  const { t } = useTranslation('imports');
  const { location, candidates } = row;
  const [isMapVisible, setIsMapVisible] = useState(!location && candidates.length === 0);
  const [mapCenter, setMapCenter] = useState(candidates.at(0) ?? fallbackCenter);

  function chooseCandidate({ kind, lat, lon }: AddressMatch): void {
    // The centre of a city is not a delivery address, so it only positions the map.
    if (kind === 'city') setMapCenter({ lat, lon });
    else onChange({ lat, lon });
    setIsMapVisible(true);
  }

  if (isMapVisible) {
    return (
      <LocationPicker
        location={location}
        initialCenter={mapCenter}
        radiusM={row.radiusM ?? DEFAULT_RADIUS_M}
        onChange={onChange}
      />
    );
  }
  return (
    <>
      {candidates.length > 0 && (
        <>
          <SectionLabel>{t('row.candidates')}</SectionLabel>
          <RowGroup>
            {candidates.map((match, index) => (
              <AddressRow key={index} match={match} onPress={() => chooseCandidate(match)} />
            ))}
          </RowGroup>
        </>
      )}
      <Button
        variant="secondary"
        icon="map-outline"
        label={t(location ? 'row.movePin' : 'row.pin')}
        onPress={() => setIsMapVisible(true)}
      />
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { Avatar, Row, Sheet, Text } from '@/components/ui';
import { useGetItineraryQuery } from '@/store/itinerariesApi';
import type { ItinerarySummary } from '@/types/api.gen';

import { TransferSheet } from './TransferSheet';

/** A removed worker who still has open stops on `date`. They can only be moved to another worker. */
export function RemovedWorkerRow({ itinerary, date }: { itinerary: ItinerarySummary; date: string }): ReactElement {
  const { t } = useTranslation('routes');
  const { membershipId, displayName } = itinerary;
  const query = useGetItineraryQuery({ membershipId, date });
  const [isTransferring, setIsTransferring] = useState(false);
  const closeSheet = (): void => setIsTransferring(false);

  return (
    <>
      <Row
        title={displayName}
        caption={t('list.removed')}
        leading={<Avatar isMuted name={displayName} />}
        trailing={
          <Text variant="bodyStrong" color="accent">
            {t('list.moveStops')}
          </Text>
        }
        onPress={() => setIsTransferring(true)}
      />
      {isTransferring && query.currentData && <TransferSheet itinerary={query.currentData} onDismiss={closeSheet} />}
      <Sheet visible={isTransferring && !query.currentData} title={t('transfer.title')} onDismiss={closeSheet}>
        <QueryPlaceholder query={query} />
      </Sheet>
    </>
  );
}

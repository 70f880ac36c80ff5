import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ButtonRow, Header, playHaptic, Screen, Text, useToast } from '@/components/ui';
import { SharingFacts } from '@/components/workday/SharingFacts';
import { useAlwaysOptionLabel } from '@/components/workday/useAlwaysOptionLabel';
import { useCompany } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/types/navigation';

/** Both stores require this disclosure before the system's permission prompt. */
export function LocationDisclosureScreen({ navigation }: ScreenProps<'LocationDisclosure'>): ReactElement {
  const { t } = useTranslation('workday', { keyPrefix: 'disclosure' });
  const { crashReporter, location, notifier, tracker } = useServices();
  const company = useCompany();
  const option = useAlwaysOptionLabel();
  const showToast = useToast();
  const [isRequesting, setIsRequesting] = useState(false);

  async function acceptAndStart(): Promise<void> {
    setIsRequesting(true);
    try {
      const workday = tracker.getWorkday();
      await location.requestPermission();
      await workday.acceptDisclosure();
      // Android 13 hides the tracking notification without this permission, and the reminder needs it too.
      if ((await location.getAccess()).permission !== 'denied') await notifier.requestPermission();
      if (await workday.startShift()) playHaptic('success');
      navigation.popTo('WorkerTabs', { screen: 'Today' });
    } catch (error) {
      crashReporter.recordError(error, 'requestPermission');
      showToast({ message: t('failed'), tone: 'danger' });
      setIsRequesting(false);
    }
  }

  return (
    <Screen
      header={<Header overline={t('overline')} title={t('title')} onBack={() => navigation.goBack()} />}
      footer={
        <>
          <Banner tone="accent" icon="phone-portrait-outline" message={t('hint', { option })} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('decline')}
              disabled={isRequesting}
              onPress={() => navigation.goBack()}
            />
            <Button label={t('accept')} loading={isRequesting} onPress={() => void acceptAndStart()} />
          </ButtonRow>
        </>
      }
    >
      <Text>{t('summary', { company: company.name })}</Text>
      <SharingFacts />
    </Screen>
  );
}

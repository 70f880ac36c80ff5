import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { BulletList, Button, Card, ChipGroup, IconTile, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

const PHONE_TYPES = ['android', 'ios'] as const;
const STEPS = ['location', 'battery', 'system'] as const;

/** Lists the system settings that stop background location. An admin reads them for a worker's phone. */
export function BackgroundHelpCard({ isAdmin }: { isAdmin: boolean }): ReactElement {
  const { t } = useTranslation('help', { keyPrefix: 'background' });
  const { linking } = useServices();
  const [phoneType, setPhoneType] = useState<(typeof PHONE_TYPES)[number]>(Platform.OS === 'ios' ? 'ios' : 'android');

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon="battery-charging" tone="warning" />
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {t('title')}
        </Text>
      </View>
      <Text color="textSecondary">{isAdmin ? t('adminMessage') : t('workerMessage')}</Text>
      {isAdmin && (
        <ChipGroup
          label={t('phoneType')}
          options={PHONE_TYPES.map((value) => ({ value, label: t(`${value}.name`) }))}
          value={phoneType}
          onChange={setPhoneType}
        />
      )}
      <BulletList items={STEPS.map((step) => t(`${phoneType}.${step}`))} />
      {!isAdmin && (
        <Button icon="settings-outline" label={t('openSettings')} onPress={() => void linking.openSettings()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});

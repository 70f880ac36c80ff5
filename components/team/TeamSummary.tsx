import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeatUsageBar, useSeatUsageText } from '@/components/plan/SeatUsage';
import { Badge, Button, Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCompany } from '@/hooks/useAccount';

export function TeamSummary({ onInvite }: { onInvite: () => void }): ReactElement {
  const { t } = useTranslation(['team', 'plan']);
  const { plan, workerSeatCount } = useCompany();
  const seatUsageText = useSeatUsageText();
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="rowTitle" style={styles.seats}>
          {seatUsageText}
        </Text>
        <Badge tone="accent" label={t('planName', { plan: t(`plan:names.${plan}`) })} />
      </View>
      {workerSeatCount === 0 ? <Text color="textSecondary">{t('noWorkers')}</Text> : <SeatUsageBar />}
      <Button icon="person-add" label={t('invite.worker')} onPress={onInvite} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  seats: { flex: 1 },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Sheet, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Stop } from '@/types/api.gen';

import { StopPhoto } from './StopPhoto';

interface StopReportProps {
  stop: Stop;
  /** Aligns the report with the text of the row above it. */
  indent: number;
}

/** The failure reason, note and photo of `stop`. The photo is downloaded only when it is opened. */
export function StopReport({ stop, indent }: StopReportProps): ReactElement | null {
  const { t } = useTranslation(['history', 'workday']);
  const { colors } = useTheme();
  const [isPhotoVisible, setIsPhotoVisible] = useState(false);
  const { failureReason, note, hasPhoto, place } = stop;
  if (!failureReason && !note && !hasPhoto) return null;

  return (
    <View style={[styles.report, { marginLeft: indent, borderColor: colors.border }]}>
      {failureReason && (
        <Text variant="label" color="danger">
          {t(`workday:failureReasons.${failureReason}`)}
        </Text>
      )}
      {note !== '' && <Text variant="caption">{note}</Text>}
      {hasPhoto && <Chip icon="image-outline" label={t('viewPhoto')} onPress={() => setIsPhotoVisible(true)} />}
      <Sheet visible={isPhotoVisible} title={place.name} subtitle={note} onDismiss={() => setIsPhotoVisible(false)}>
        <StopPhoto stop={stop} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { alignItems: 'flex-start', gap: 2, marginBottom: spacing.sm, paddingLeft: spacing.gap, borderLeftWidth: 2 },
});

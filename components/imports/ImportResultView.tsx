import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Row, RowGroup, Text, useAnnouncement } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportKind, ImportResult } from '@/types/api.gen';

export function ImportResultView({ kind, result }: { kind: ImportKind; result: ImportResult }): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDistance } = useFormatters();
  const { notifiedWorkerCount, savedDistanceM, duplicateRowCount } = result;
  const createdCount = kind === 'stops' ? result.createdStopCount : result.createdPlaceCount;
  const hasDetails = notifiedWorkerCount > 0 || savedDistanceM > 0 || duplicateRowCount > 0;
  const headline = createdCount > 0 ? t(`result.${kind}`, { count: createdCount }) : t('result.nothingNew');
  useAnnouncement(headline);

  return (
    <View style={styles.container}>
      <View style={styles.headline}>
        <IconTile isRound icon="checkmark-done" tone="success" size={88} />
        <Text role="alert" variant="title" align="center">
          {headline}
        </Text>
      </View>
      {hasDetails && (
        <RowGroup>
          {notifiedWorkerCount > 0 && (
            <Row
              leading={<IconTile icon="paper-plane" />}
              title={t('result.notified', { count: notifiedWorkerCount })}
            />
          )}
          {savedDistanceM > 0 && (
            <Row
              leading={<IconTile icon="flash" tone="success" />}
              title={t('result.saved', { distance: formatDistance(savedDistanceM) })}
              caption={t('result.savedCaption')}
            />
          )}
          {duplicateRowCount > 0 && (
            <Row
              leading={<IconTile icon="copy" tone="neutral" />}
              title={t('result.duplicates', { count: duplicateRowCount })}
              caption={t('result.duplicatesCaption')}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  headline: { alignItems: 'center', gap: spacing.lg },
});

import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useCompany } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { WorkerFilter } from '@/hooks/useWorkerFilter';
import { joinCaption } from '@/utils/format';

import { MapMenu } from './MapMenu';

interface MapTopBarProps {
  counts: WorkerFilter['counts'];
  hasLoadFailed: boolean;
  isSearching: boolean;
  onToggleSearch: () => void;
}

export function MapTopBar({ counts, hasLoadFailed, isSearching, onToggleSearch }: MapTopBarProps): ReactElement {
  const { t } = useTranslation('map');
  const { colors, shadows } = useTheme();
  const { events } = useServices();
  const company = useCompany();
  const isLive = useSyncExternalStore(events.subscribe, events.isConnected) && !hasLoadFailed;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasWorkers = counts.all > 0;

  return (
    <>
      <View
        style={[
          styles.card,
          { backgroundColor: colors.floating, borderColor: colors.border, boxShadow: shadows.floating },
        ]}
      >
        <View style={styles.texts}>
          <Text role="heading" variant="statistic" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {company.name}
          </Text>
          <View style={styles.status}>
            <View style={[styles.dot, { backgroundColor: isLive ? colors.success : colors.warningFill }]} />
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.texts}
            >
              {joinCaption(
                t(isLive ? 'connection.live' : 'connection.connecting'),
                isLive && hasWorkers && t('workingCount', { working: counts.all - counts.offShift, total: counts.all }),
              )}
            </Text>
          </View>
        </View>
        {hasWorkers && (
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'search.close' : 'search.open')}
            onPress={onToggleSearch}
          />
        )}
      </View>
      <IconButton
        variant="floating"
        icon="menu"
        label={t('menu.open')}
        style={styles.menuButton}
        onPress={() => setIsMenuVisible(true)}
      />
      <MapMenu visible={isMenuVisible} onDismiss={() => setIsMenuVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  menuButton: { width: 56, height: 'auto', borderRadius: radii.card },
});

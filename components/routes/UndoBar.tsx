import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text, useAnnouncement } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

import type { ChangeNotice } from './useRouteDraft';

export function UndoBar({ notice, onUndo }: { notice: ChangeNotice; onUndo: () => void }): ReactElement {
  const { t } = useTranslation('routes');
  useAnnouncement(notice.title);
  return (
    <Card padded={false} tone="success" style={styles.bar}>
      <Icon name="checkmark-circle" size={22} color="success" />
      <View accessible role="alert" style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {notice.title}
        </Text>
        {Boolean(notice.detail) && (
          <Text variant="caption" color="success">
            {notice.detail}
          </Text>
        )}
      </View>
      <Button variant="text" size="small" label={t('undo')} onPress={onUndo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gap,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  texts: { flex: 1, marginLeft: 10 },
});

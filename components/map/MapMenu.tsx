import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup, Sheet } from '@/components/ui';
import { useCompany } from '@/hooks/useAccount';

const MENU_ITEMS = [
  { key: 'history', screen: 'History', icon: 'time', tone: 'accent' },
  { key: 'timesheets', screen: 'Timesheets', icon: 'document-text', tone: 'success' },
  { key: 'plan', screen: 'Plan', icon: 'diamond', tone: 'warning' },
  { key: 'settings', screen: 'Settings', icon: 'settings', tone: 'neutral' },
] as const;

export function MapMenu({ visible, onDismiss }: { visible: boolean; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const company = useCompany();

  return (
    <Sheet visible={visible} title={company.name} onDismiss={onDismiss}>
      <RowGroup>
        {MENU_ITEMS.map(({ key, screen, icon, tone }) => (
          <Row
            key={key}
            title={t(`menu.${key}`)}
            caption={t(`menu.${key}Caption`)}
            aria-label={t(`menu.${key}`)}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => {
              onDismiss();
              navigation.navigate(screen);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

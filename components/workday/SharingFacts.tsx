import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup } from '@/components/ui';

const FACTS = [
  { key: 'workday', icon: 'time-outline' },
  { key: 'audience', icon: 'shield-checkmark-outline' },
  { key: 'ownData', icon: 'eye-outline' },
] as const;

/** When the worker's location is shared, and with whom. */
export function SharingFacts(): ReactElement {
  const { t } = useTranslation('workday', { keyPrefix: 'disclosure' });
  return (
    <RowGroup>
      {FACTS.map(({ key, icon }) => (
        <Row
          key={key}
          leading={<IconTile icon={icon} />}
          title={t(`${key}.title`)}
          caption={t(`${key}.caption`)}
          captionLineCount={0}
        />
      ))}
    </RowGroup>
  );
}

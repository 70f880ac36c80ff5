import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, IconTile, Row, useToast } from '@/components/ui';

import { NameSheet } from './NameSheet';

interface NameSettingRowProps {
  icon: IconName;
  title: string;
  name: string;
  onSave: (name: string) => Promise<unknown>;
}

export function NameSettingRow({ icon, title, name, onSave }: NameSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isEditing, setIsEditing] = useState(false);

  async function saveName(newName: string): Promise<void> {
    await onSave(newName);
    setIsEditing(false);
    showToast({ message: t('saved') });
  }

  return (
    <>
      <Row leading={<IconTile icon={icon} />} title={title} caption={name} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <NameSheet
          title={title}
          submitLabel={t('save')}
          initialName={name}
          onSubmit={saveName}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

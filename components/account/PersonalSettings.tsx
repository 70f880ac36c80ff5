import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { IconTile, Row, RowGroup } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateAccountMutation } from '@/store/accountApi';
import type { AccountUpdate, Language } from '@/types/api.gen';

import { ChoiceSettingRow } from './ChoiceSettingRow';
import { NameSettingRow } from './NameSettingRow';

// Each language has its own name, so a user can find it while the app is in another.
const LANGUAGE_LABELS: Record<Language, string> = { en: 'English', es: 'Español' };

export function PersonalSettings(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'settings' });
  const { user } = useAccount();
  const showErrorToast = useErrorToast();
  const [updateAccount] = useUpdateAccountMutation();

  function savePreference(update: AccountUpdate): void {
    updateAccount(update).unwrap().catch(showErrorToast);
  }

  return (
    <RowGroup>
      <NameSettingRow
        icon="person"
        title={t('name')}
        name={user.displayName}
        onSave={(displayName) => updateAccount({ displayName }).unwrap()}
      />
      <Row leading={<IconTile icon="mail" />} title={t('email')} caption={user.email} />
      <ChoiceSettingRow
        icon="language"
        title={t('language')}
        labels={LANGUAGE_LABELS}
        value={user.language}
        onChange={(language) => savePreference({ language })}
      />
      <ChoiceSettingRow
        icon="speedometer"
        title={t('distanceUnit')}
        labels={{ km: t('distanceUnits.km'), mi: t('distanceUnits.mi') }}
        value={user.distanceUnit}
        onChange={(distanceUnit) => savePreference({ distanceUnit })}
      />
    </RowGroup>
  );
}

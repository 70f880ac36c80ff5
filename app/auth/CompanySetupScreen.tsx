import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimeZoneSheet } from '@/components/account/TimeZoneSheet';
import { ErrorBanner } from '@/components/connection/ErrorBanner';
import { Banner, Button, FormTextField, Header, Screen, SelectField, useDiscardGuard } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useTextRules } from '@/hooks/useTextRules';
import { useCreateCompanyMutation } from '@/store/companyApi';
import type { ScreenProps } from '@/types/navigation';
import { getTimeZoneCity } from '@/utils/timeZones';

export function CompanySetupScreen({ navigation }: ScreenProps<'CompanySetup'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { config } = useServices();
  const { user } = useAccount();
  const buildTextRules = useTextRules();
  const [createCompany, { error, isLoading }] = useCreateCompanyMutation();
  const [isChoosingTimeZone, setIsChoosingTimeZone] = useState(false);
  // The server names a new user after the local part of their email, which is rarely their name.
  const hasDefaultName = user.email.startsWith(`${user.displayName}@`);
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { name: '', adminName: hasDefaultName ? '' : user.displayName, timeZone: config.deviceTimeZone },
  });
  const { value: timeZone, onChange: setTimeZone } = useController({ control, name: 'timeZone' }).field;
  useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ name, adminName }) =>
    createCompany({ name: name.trim(), adminName: adminName.trim(), timeZone }),
  );

  return (
    <Screen
      header={<Header overline={t('common:appName')} title={t('setup.title')} onBack={() => navigation.goBack()} />}
      banner={<ErrorBanner error={error} />}
      footer={<Button label={t('setup.submit')} loading={isLoading} onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="name"
        rules={buildTextRules(inputLimits.Name, t('setup.companyNameRequired'))}
        label={t('setup.companyName')}
        autoCapitalize="words"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('adminName')}
      />
      <FormTextField
        control={control}
        name="adminName"
        rules={buildTextRules(inputLimits.Name, t('setup.adminNameRequired'))}
        label={t('setup.adminName')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <SelectField
        icon="globe-outline"
        label={t('common:timeZone.label')}
        hint={t('common:timeZone.hint')}
        value={getTimeZoneCity(timeZone)}
        onPress={() => setIsChoosingTimeZone(true)}
      />
      <Banner tone="success" icon="gift-outline" message={t('setup.freePlan')} />
      {isChoosingTimeZone && (
        <TimeZoneSheet value={timeZone} onSelect={setTimeZone} onDismiss={() => setIsChoosingTimeZone(false)} />
      )}
    </Screen>
  );
}

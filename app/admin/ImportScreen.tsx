import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportResultView } from '@/components/imports/ImportResultView';
import { ImportReview } from '@/components/imports/ImportReview';
import { ImportSourceForm } from '@/components/imports/ImportSourceForm';
import { useImportPreview } from '@/components/imports/useImportPreview';
import { LockedFeature } from '@/components/plan/LockedFeature';
import { Button, Header, Screen, useDiscardGuard } from '@/components/ui';
import { useCompany, useFeature } from '@/hooks/useAccount';
import type { ImportResult } from '@/types/api.gen';
import type { ScreenProps } from '@/types/navigation';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { kind, date } = route.params;
  const { t } = useTranslation('imports');
  const company = useCompany();
  const isUnlocked = useFeature('routes');
  const previewer = useImportPreview();
  const [pastedText, setPastedText] = useState('');
  const [result, setResult] = useState<ImportResult>();
  useDiscardGuard(!result && (previewer.loaded !== undefined || pastedText !== ''));

  const header = <Header overline={company.name} title={t(`title.${kind}`)} onBack={() => navigation.goBack()} />;

  if (result) {
    return (
      <Screen header={header} footer={<Button label={t('result.done')} onPress={() => navigation.goBack()} />}>
        <ImportResultView kind={kind} result={result} />
      </Screen>
    );
  }
  if (!isUnlocked) {
    return (
      <Screen header={header}>
        <LockedFeature feature={kind === 'stops' ? 'routes' : 'places'} />
      </Screen>
    );
  }
  if (previewer.loaded) {
    return (
      <ImportReview
        header={header}
        loaded={previewer.loaded}
        previewer={previewer}
        initialDate={date}
        onImported={setResult}
      />
    );
  }
  return (
    <ImportSourceForm
      header={header}
      kind={kind}
      previewer={previewer}
      pastedText={pastedText}
      onPastedTextChange={setPastedText}
    />
  );
}

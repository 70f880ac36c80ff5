import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { FieldError, type IconName, IconTile, Row, RowGroup, Sheet } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useServices } from '@/hooks/useServices';
import type { ExportFormat } from '@/types/api.gen';
import type { Period } from '@/utils/periods';

import { useTimesheetLabels } from './useTimesheetLabels';

const EXPORT_TIMEOUT_MS = 60_000;

interface ExportOption {
  format: ExportFormat;
  icon: IconName;
  mimeType: string;
}

const EXPORT_OPTIONS: ExportOption[] = [
  {
    format: 'xlsx',
    icon: 'grid-outline',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  { format: 'csv', icon: 'document-text-outline', mimeType: 'text/csv' },
];

export function ExportSheet({ period, onDismiss }: { period: Period; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'export' });
  const { formatPeriod } = useTimesheetLabels();
  const { apiClient, sharing } = useServices();
  const getErrorText = useErrorText();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat>();
  const [errorText, setErrorText] = useState<string>();

  // The file bypasses RTK Query, which would keep its bytes in the store.
  async function shareExport({ format, mimeType }: ExportOption): Promise<void> {
    setPendingFormat(format);
    setErrorText(undefined);
    try {
      const file = await apiClient.sendRequest<ArrayBuffer>({
        url: '/timesheets/export',
        params: { ...period, format },
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      });
      const fileName = `${t('fileName')}_${period.from}_${period.to}.${format}`;
      await sharing.shareFile({ fileName, mimeType, bytes: new Uint8Array(file) });
      onDismiss();
    } catch (error) {
      setErrorText(getErrorText(error));
      setPendingFormat(undefined);
    }
  }

  return (
    <Sheet visible title={t('title')} subtitle={formatPeriod(period)} onDismiss={onDismiss}>
      <RowGroup>
        {EXPORT_OPTIONS.map((option) => (
          <Row
            key={option.format}
            leading={<IconTile icon={option.icon} />}
            title={t(option.format)}
            caption={t(`${option.format}Caption`)}
            trailing={pendingFormat === option.format && <ActivityIndicator aria-hidden size={20} />}
            disabled={pendingFormat !== undefined}
            onPress={() => void shareExport(option)}
          />
        ))}
      </RowGroup>
      <FieldError message={errorText} />
    </Sheet>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, IconTile, Screen, Text, TextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { useServices } from '@/hooks/useServices';
import { getErrorCode } from '@/services/api/apiError';
import type { ImportKind } from '@/types/api.gen';

import type { ImportPreviewer } from './useImportPreview';

interface ImportSourceFormProps {
  header: ReactNode;
  kind: ImportKind;
  previewer: ImportPreviewer;
  pastedText: string;
  onPastedTextChange: (text: string) => void;
}

// The server has the same limit. Checking it here keeps a larger file out of the phone's memory.
const MAX_FILE_MIB = 5;

export function ImportSourceForm({
  header,
  kind,
  previewer,
  pastedText,
  onPastedTextChange,
}: ImportSourceFormProps): ReactElement {
  const { t } = useTranslation('imports');
  const { documentPicker } = useServices();
  const getErrorText = useErrorText();
  const [fileError, setFileError] = useState<string>();
  const { lastRequest, isLoading, error, requestPreview, clearPreview } = previewer;
  const isFileRequest = lastRequest?.fileName !== undefined;

  async function chooseFile(): Promise<void> {
    clearPreview();
    setFileError(undefined);
    try {
      const file = await documentPicker.pickSpreadsheet();
      if (!file) return;
      if (file.byteCount > MAX_FILE_MIB * 2 ** 20) {
        setFileError(t('source.tooLarge', { limit: MAX_FILE_MIB }));
        return;
      }
      requestPreview({ fileName: file.name, content: await file.readBytes(), options: { kind } });
    } catch {
      setFileError(t('source.unreadable'));
    }
  }

  function renderFileProblem(): ReactElement | null {
    if (fileError) return <Banner tone="danger" message={fileError} />;
    if (!error || !isFileRequest) return null;
    if (getErrorCode(error) !== 'importEncodingAmbiguous')
      return <Banner tone="danger" message={getErrorText(error)} />;
    return (
      <Banner
        title={t('source.encodingTitle')}
        message={t('source.encodingMessage', { name: lastRequest.fileName })}
        action={{
          label: t('source.encodingAction'),
          onPress: () => requestPreview({ ...lastRequest, options: { kind, encoding: 'windows-1252' } }),
        }}
      />
    );
  }

  const previewButton = (
    <Button
      label={t('source.preview')}
      loading={isLoading && !isFileRequest}
      disabled={isLoading}
      onPress={() => requestPreview({ content: pastedText, options: { kind } })}
    />
  );

  return (
    <Screen header={header} footer={pastedText.trim() !== '' && previewButton}>
      {renderFileProblem()}
      <Card>
        <View style={styles.introduction}>
          <IconTile isRound icon="document-text" size={56} />
          <Text variant="cardTitle" align="center">
            {t(`source.heading.${kind}`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t('source.explanation')}
          </Text>
        </View>
        <Button
          icon="folder-open"
          label={t('source.chooseFile')}
          loading={isLoading && isFileRequest}
          disabled={isLoading}
          onPress={() => void chooseFile()}
        />
      </Card>
      <TextField
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        label={t('source.paste')}
        placeholder={t(`source.example.${kind}`)}
        hint={t(`source.pasteHint.${kind}`)}
        error={error && !isFileRequest ? getErrorText(error) : undefined}
        value={pastedText}
        onChangeText={onPastedTextChange}
        style={styles.pasteInput}
      />
      {kind === 'stops' && <Banner tone="accent" message={t('source.oneOffAddresses')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  pasteInput: { height: 120, fontSize: 13 },
});

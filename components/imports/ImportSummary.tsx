import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMap } from '@/components/map/AppMap';
import { PlaceMarkers } from '@/components/map/PlaceMarkers';
import { Badge, Banner, Card, IconButton, IconTile, Row, RowGroup } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ImportOptions } from '@/store/importsApi';
import type { CorrectedRow } from '@/utils/importRows';

import { ColumnsSheet } from './ColumnsSheet';
import type { ImportPreviewer, LoadedPreview } from './useImportPreview';

interface ImportSummaryProps {
  loaded: LoadedPreview;
  rows: CorrectedRow[];
  previewer: ImportPreviewer;
  onChangeSource: () => void;
  /** Further option rows. */
  children?: ReactNode;
}

/** The rows on a map, and the choices that change how the whole file is read. */
export function ImportSummary({
  loaded: { request, preview },
  rows,
  previewer,
  onChangeSource,
  children,
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation('imports');
  const [isColumnsSheetVisible, setIsColumnsSheetVisible] = useState(false);
  const readyCount = rows.filter(({ status }) => status === 'ready').length;
  const invalidCount = rows.filter(({ status }) => status === 'invalid').length;
  const usedFields = [...new Set(preview.columns.map(({ field }) => field))].filter((field) => field !== 'ignored');

  const markers = useMemo(
    () =>
      rows.flatMap(({ rowNumber, name, location, status }) => {
        if (!location || status === 'skipped') return [];
        return { ...location, id: String(rowNumber), name, color: status === 'ready' ? 'accent' : 'warning' } as const;
      }),
    [rows],
  );

  function changeOptions(changes: Partial<ImportOptions>): void {
    if (!previewer.isLoading) previewer.requestPreview({ ...request, options: { ...request.options, ...changes } });
  }

  function renderSwapBanner(): ReactElement | null {
    if (request.options.swapCoordinates) {
      const onPress = (): void => changeOptions({ swapCoordinates: false });
      return (
        <Banner
          tone="success"
          message={t('preview.swapped')}
          action={{ label: t('preview.undoSwap'), icon: 'arrow-undo', onPress }}
        />
      );
    }
    if (!preview.hasSwappedCoordinates) return null;
    return (
      <Banner
        title={t('preview.swapTitle')}
        message={t('preview.swapMessage')}
        action={{
          label: t('preview.swapAction'),
          icon: 'swap-horizontal',
          onPress: () => changeOptions({ swapCoordinates: true }),
        }}
      />
    );
  }

  return (
    <>
      {renderSwapBanner()}
      <Card padded={false}>
        {markers.length > 0 && (
          <AppMap
            label={t('preview.map')}
            focus={markers}
            focusKey={`${markers.length}/${markers[0]?.lat}`}
            isInteractive={false}
            style={styles.map}
          >
            <PlaceMarkers places={markers} />
          </AppMap>
        )}
        <View style={styles.source}>
          <Row
            title={request.fileName ?? t('source.pastedRows')}
            trailing={
              <IconButton
                icon="folder-open-outline"
                color="accent"
                label={t('preview.change')}
                disabled={previewer.isLoading}
                onPress={onChangeSource}
              />
            }
          >
            <View style={styles.counts}>
              <Badge
                tone={readyCount > 0 ? 'success' : 'neutral'}
                label={t('preview.readyCount', { count: readyCount })}
              />
              {invalidCount > 0 && <Badge tone="warning" label={t('preview.invalidCount', { count: invalidCount })} />}
            </View>
          </Row>
        </View>
      </Card>
      <RowGroup>
        <Row
          leading={<IconTile icon="grid" />}
          title={t('columns.title')}
          caption={usedFields.map((field) => t(`fields.${field}`)).join(', ') || t('columns.noneRecognized')}
          onPress={() => setIsColumnsSheetVisible(true)}
        />
        {children}
      </RowGroup>
      {isColumnsSheetVisible && (
        <ColumnsSheet
          columns={preview.columns}
          isLoading={previewer.isLoading}
          error={previewer.error}
          onChange={(fields) => changeOptions({ fields })}
          onDismiss={() => setIsColumnsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
  source: { paddingLeft: spacing.rowInset, paddingRight: spacing.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});

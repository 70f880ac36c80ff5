import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Field, SelectField, Sheet, TextField } from '@/components/ui';
import { inputLimits } from '@/constants/inputLimits.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { moveStop, type PlannedStop } from '@/utils/plannedStops';

import type { RouteDraft } from './useRouteDraft';

interface StopEditorSheetProps {
  draft: RouteDraft;
  stop: PlannedStop;
  onDueTimePress: () => void;
  onDismiss: () => void;
}

/** Edits one stop. Every change goes into the draft at once, so closing the sheet loses nothing. */
export function StopEditorSheet({ draft, stop, onDueTimePress, onDismiss }: StopEditorSheetProps): ReactElement {
  const { t } = useTranslation('routes');
  const { formatTime } = useFormatters();
  const { stops, setStops, updateStop } = draft;
  const index = stops.indexOf(stop);
  // The server keeps a stop with an outcome even when a save omits it.
  const hasOutcome = draft.findSavedStop(stop)?.doneAt !== undefined;

  function removeStop(): void {
    onDismiss();
    const remainingStops = stops.filter(({ key }) => key !== stop.key);
    setStops(remainingStops, { title: t('planner.stopRemoved', { name: stop.place.name }) });
  }

  return (
    <Sheet
      visible
      title={stop.place.name}
      subtitle={stop.place.address}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          {!hasOutcome && (
            <Button variant="dangerText" icon="trash-outline" label={t('stopEditor.remove')} onPress={removeStop} />
          )}
          <Button label={t('stopEditor.done')} onPress={onDismiss} />
        </ButtonRow>
      }
    >
      <SelectField
        icon="time-outline"
        label={t('stopEditor.dueTime')}
        value={formatTime(stop.dueAt)}
        onPress={onDueTimePress}
      />
      <TextField
        multiline
        label={t('stopEditor.instructions')}
        placeholder={t('stopEditor.instructionsPlaceholder')}
        maxLength={inputLimits.Note.maxLength}
        value={stop.instructions}
        onChangeText={(instructions) => updateStop(stop.key, { instructions })}
      />
      {stops.length > 1 && (
        <Field label={t('stopEditor.position', { number: index + 1, count: stops.length })}>
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              icon="arrow-up"
              label={t('stopEditor.moveUp')}
              disabled={index === 0}
              onPress={() => setStops(moveStop(stops, index, index - 1))}
            />
            <Button
              variant="secondary"
              size="small"
              icon="arrow-down"
              label={t('stopEditor.moveDown')}
              disabled={index === stops.length - 1}
              onPress={() => setStops(moveStop(stops, index, index + 1))}
            />
          </ButtonRow>
        </Field>
      )}
    </Sheet>
  );
}

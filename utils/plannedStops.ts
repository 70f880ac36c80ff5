import { nanoid } from '@reduxjs/toolkit';

import type { DraftStop, Place, Stop, StopInput } from '@/types/api.gen';

import { toEpochMs, toTimestamp } from './dates';

/** A stop in the route planner's draft. */
export interface PlannedStop extends Pick<Stop, 'place' | 'dueAt' | 'instructions'> {
  /** Identifies the row. For a saved stop it equals `id`. */
  key: string;
  id?: string;
  /** A suggested due time belongs to the position in the route, not to the stop, and does not constrain the order. */
  isDueTimeSuggested: boolean;
}

interface PlanningDay {
  date: string;
  timeZone: string;
  nowMs: number;
}

const DEFAULT_START_TIME = '09:00';
const LAST_DUE_TIME = '23:59';
const SUGGESTED_INTERVAL_MS = 20 * 60_000;
const ROUNDING_MS = 5 * 60_000;

export function toPlannedStop({ id, place, dueAt, instructions }: Stop): PlannedStop {
  return { key: id, id, place, dueAt, instructions, isDueTimeSuggested: false };
}

export function toStopInput({ id, place, dueAt, instructions }: PlannedStop): StopInput {
  return { id, placeId: place.id, dueAt, instructions: instructions.trim() };
}

export function toDraftStop({ id, place, dueAt, isDueTimeSuggested }: PlannedStop): DraftStop {
  return { id, placeId: place.id, dueAt: isDueTimeSuggested ? undefined : dueAt };
}

/** Suggests the due time that follows `previousDueAt`. The result is in the future, unless the date ends first. */
export function suggestDueAt(previousDueAt: string | undefined, { date, timeZone, nowMs }: PlanningDay): string {
  const plannedMs = previousDueAt
    ? toEpochMs(previousDueAt) + SUGGESTED_INTERVAL_MS
    : toEpochMs(toTimestamp(date, DEFAULT_START_TIME, timeZone));
  const earliestMs = Math.ceil((nowMs + SUGGESTED_INTERVAL_MS) / ROUNDING_MS) * ROUNDING_MS;
  const latestMs = toEpochMs(toTimestamp(date, LAST_DUE_TIME, timeZone));
  return new Date(Math.min(Math.max(plannedMs, earliestMs), latestMs)).toISOString();
}

export function appendStops(stops: PlannedStop[], places: Place[], day: PlanningDay): PlannedStop[] {
  const extendedStops = [...stops];
  for (const place of places) {
    const dueAt = suggestDueAt(extendedStops.at(-1)?.dueAt, day);
    extendedStops.push({ key: nanoid(), place, dueAt, instructions: '', isDueTimeSuggested: true });
  }
  return extendedStops;
}

/** Reassigns the suggested due times among their stops, so that they ascend after a reorder. */
export function sortSuggestedDueTimes(stops: PlannedStop[]): PlannedStop[] {
  const suggestedStops = stops.filter((stop) => stop.isDueTimeSuggested);
  const dueTimes = suggestedStops.map((stop) => stop.dueAt).sort((left, right) => toEpochMs(left) - toEpochMs(right));
  return stops.map((stop) =>
    stop.isDueTimeSuggested ? { ...stop, dueAt: dueTimes[suggestedStops.indexOf(stop)] } : stop,
  );
}

export function moveStop(stops: PlannedStop[], fromIndex: number, toIndex: number): PlannedStop[] {
  const reorderedStops = stops.filter((_stop, index) => index !== fromIndex);
  reorderedStops.splice(toIndex, 0, stops[fromIndex]);
  return sortSuggestedDueTimes(reorderedStops);
}

/** Whether the stop at `index` is due before the stop that precedes it. */
export function isDueOutOfOrder(stops: PlannedStop[], index: number): boolean {
  return index > 0 && toEpochMs(stops[index].dueAt) < toEpochMs(stops[index - 1].dueAt);
}

function hasSameDueAt(left: PlannedStop, right: PlannedStop): boolean {
  return toEpochMs(left.dueAt) === toEpochMs(right.dueAt);
}

export function isSamePlan(left: PlannedStop[], right: PlannedStop[]): boolean {
  return (
    left.length === right.length &&
    left.every((stop, index) => {
      const other = right[index];
      return stop.key === other.key && hasSameDueAt(stop, other) && stop.instructions === other.instructions;
    })
  );
}

/**
 * Merges two edits of `base`. The result has the order of `draft`, without the stops that `latest` removed, followed
 * by the stops that `latest` added. Where both changed the same field, `draft` takes precedence.
 */
export function mergeStops({ base, draft, latest }: Record<'base' | 'draft' | 'latest', PlannedStop[]>): PlannedStop[] {
  const addedStops = latest.filter((stop) => !base.some(({ key }) => key === stop.key));

  const retainedStops = draft.flatMap((stop) => {
    const baseStop = base.find(({ key }) => key === stop.key);
    if (!baseStop) {
      // A save whose response was lost has already created this stop.
      const isAlreadySaved = addedStops.some((added) => added.place.id === stop.place.id && hasSameDueAt(added, stop));
      return isAlreadySaved ? [] : [stop];
    }
    const latestStop = latest.find(({ key }) => key === stop.key);
    if (!latestStop) return [];
    return {
      ...stop,
      dueAt: hasSameDueAt(stop, baseStop) ? latestStop.dueAt : stop.dueAt,
      instructions: stop.instructions === baseStop.instructions ? latestStop.instructions : stop.instructions,
    };
  });

  return [...retainedStops, ...addedStops];
}

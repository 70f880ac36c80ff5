import type {
  Account,
  DeviceStatus,
  LatestShift,
  PointBatch,
  PointBatchResult,
  Shift,
  ShiftEnd,
  ShiftPause,
  ShiftResume,
  ShiftStart,
  Stop,
  StopCompletion,
  StopFailure,
  StopNoteUpdate,
} from '@/types/api.gen';

import type { ShiftCommand, StopCommand } from './outboxEntry';
import type { SampledPoint } from './sampleFixes';
import type { ApiClient, ApiRequest } from '../api/apiClient';
import { ApiError } from '../api/apiError';

const PHOTO_TIMEOUT_MS = 120_000;

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function createShiftRequest({ type, shiftId, recordedAtMs }: ShiftCommand): ApiRequest {
  const time = formatTimestamp(recordedAtMs);
  switch (type) {
    case 'startShift':
      return { method: 'post', url: '/shifts', data: { id: shiftId, startedAt: time } satisfies ShiftStart };
    case 'pauseShift':
      return { method: 'post', url: `/shifts/${shiftId}/pause`, data: { pausedAt: time } satisfies ShiftPause };
    case 'resumeShift':
      return { method: 'post', url: `/shifts/${shiftId}/resume`, data: { resumedAt: time } satisfies ShiftResume };
    case 'endShift':
      return { method: 'post', url: `/shifts/${shiftId}/end`, data: { endedAt: time } satisfies ShiftEnd };
  }
}

function createStopRequest(command: StopCommand): ApiRequest {
  const stopUrl = `/stops/${command.stopId}`;
  const time = formatTimestamp(command.recordedAtMs);
  switch (command.type) {
    case 'completeStop':
      return { method: 'post', url: `${stopUrl}/complete`, data: { doneAt: time } satisfies StopCompletion };
    case 'failStop': {
      const data: StopFailure = { reason: command.reason, note: command.note, failedAt: time };
      return { method: 'post', url: `${stopUrl}/fail`, data };
    }
    case 'reopenStop':
      return { method: 'post', url: `${stopUrl}/reopen` };
    case 'setStopNote':
      return { method: 'put', url: `${stopUrl}/note`, data: { note: command.note } satisfies StopNoteUpdate };
  }
}

function isShift(shift: Partial<Shift> | undefined): boolean {
  return typeof shift?.id === 'string' && typeof shift.autoEndAt === 'string';
}

/**
 * The requests of one membership's queues. Each resolves only with a response that answers it, because a proxy can
 * also send 200 with a JSON body.
 */
export class TrackingApi {
  private readonly abortController = new AbortController();

  constructor(
    private readonly apiClient: ApiClient,
    private readonly membershipId: string,
  ) {}

  /** Fails every running and later request, so that none is sent with the token of the next user. */
  close(): void {
    this.abortController.abort();
  }

  async getLatestShift(): Promise<Shift | undefined> {
    const { shift } = await this.sendRequest<LatestShift>({ url: '/me/shift' }, (body) => 'serverTime' in body);
    return shift;
  }

  async sendShiftCommand(command: ShiftCommand): Promise<Shift> {
    // A start names nothing that exists yet, so it is the one request that the user's next company would accept.
    if (command.type === 'startShift') await this.verifyMembership();
    return this.sendRequest<Shift>(createShiftRequest(command), isShift);
  }

  async sendPoints(shiftId: string, points: SampledPoint[], deviceStatus?: DeviceStatus): Promise<Shift> {
    const data: PointBatch = {
      shiftId,
      points: points.map(({ recordedAtMs, lat, lon, accuracyM, speedMps }) => ({
        recordedAt: formatTimestamp(recordedAtMs),
        lat,
        lon,
        accuracyM,
        speedMps: speedMps ?? undefined,
      })),
      deviceStatus,
    };
    const request: ApiRequest = { method: 'post', url: '/points/batch', data };
    const { shift } = await this.sendRequest<PointBatchResult>(request, (body) => body.shift?.id === shiftId);
    return shift;
  }

  sendStopCommand(command: StopCommand): Promise<Stop> {
    return this.sendRequest<Stop>(createStopRequest(command), ({ id }) => id === command.stopId);
  }

  uploadStopPhoto(stopId: string, photo: ArrayBuffer): Promise<Stop> {
    const request: ApiRequest = {
      method: 'put',
      url: `/stops/${stopId}/photo`,
      headers: { 'Content-Type': 'image/jpeg' },
      data: photo,
      timeout: PHOTO_TIMEOUT_MS,
    };
    return this.sendRequest<Stop>(request, ({ id }) => id === stopId);
  }

  /** Rejects with `membershipRequired` if the user now has another membership, or none. */
  async verifyMembership(): Promise<void> {
    const { membership } = await this.sendRequest<Account>({ url: '/me' }, (body) => 'serverTime' in body);
    if (membership?.id !== this.membershipId) throw new ApiError({ code: 'membershipRequired' });
  }

  private async sendRequest<Body extends object>(
    request: ApiRequest,
    isValidBody: (body: Partial<Body>) => boolean,
  ): Promise<Body> {
    const body = await this.apiClient.sendRequest<Body>({ ...request, signal: this.abortController.signal });
    if (!body || !isValidBody(body)) throw new ApiError({ code: 'serverUnreachable', status: 200 });
    return body;
  }
}

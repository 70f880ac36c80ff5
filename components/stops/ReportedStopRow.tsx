import { memo, type ReactElement } from 'react';

import type { Stop } from '@/types/api.gen';

import { StopReport } from './StopReport';
import { StopRow } from './StopRow';

/** A stop's status, followed by whatever the worker reported there. */
export const ReportedStopRow = memo(function ReportedStopRow({
  stop,
  number,
}: {
  stop: Stop;
  number: number;
}): ReactElement {
  return (
    <>
      <StopRow stop={stop} number={number} />
      <StopReport stop={stop} indent={42} />
    </>
  );
});

import type { ManualShiftInput, MemberTimesheet, Shift, ShiftCorrectionInput, TimesheetList } from '@/types/api.gen';
import type { Period } from '@/utils/periods';

import { baseApi } from './baseApi';

const SHIFT_CHANGE_TAGS = ['Timesheet', 'History', 'Map'] as const;

const timesheetsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTimesheets: build.query<TimesheetList, Period>({
      query: (params) => ({ url: '/timesheets', params }),
      providesTags: [{ type: 'Timesheet', id: 'LIST' }],
    }),
    getMemberTimesheet: build.query<MemberTimesheet, Period & { membershipId: string }>({
      query: ({ membershipId, ...params }) => ({ url: `/members/${membershipId}/timesheet`, params }),
      providesTags: (_timesheet, _error, { membershipId }) => [{ type: 'Timesheet', id: membershipId }],
    }),
    addShift: build.mutation<Shift, ManualShiftInput & { membershipId: string }>({
      query: ({ membershipId, ...data }) => ({ url: `/members/${membershipId}/shifts`, method: 'post', data }),
      invalidatesTags: (_shift, error) => (error ? [] : SHIFT_CHANGE_TAGS),
    }),
    correctShift: build.mutation<Shift, ShiftCorrectionInput & { shiftId: string }>({
      query: ({ shiftId, ...data }) => ({ url: `/shifts/${shiftId}/corrections`, method: 'post', data }),
      invalidatesTags: (_shift, error) => (error ? [] : SHIFT_CHANGE_TAGS),
    }),
  }),
});

export const { useAddShiftMutation, useCorrectShiftMutation, useGetMemberTimesheetQuery, useListTimesheetsQuery } =
  timesheetsApi;

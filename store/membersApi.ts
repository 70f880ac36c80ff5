import type { Invite, InviteInput, MemberPage } from '@/types/api.gen';

import { baseApi } from './baseApi';

const membersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.infiniteQuery<MemberPage, { query: string }, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (lastPage) => lastPage.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/members',
        params: { ...queryArg, cursor: pageParam || undefined },
      }),
      providesTags: ['Member'],
    }),
    createInvite: build.mutation<Invite, InviteInput>({
      query: (data) => ({ url: '/invites', method: 'POST', data }),
      invalidatesTags: ['Account', 'Member'],
    }),
    removeMember: build.mutation<void, string>({
      query: (membershipId) => ({ url: `/members/${membershipId}`, method: 'DELETE' }),
      invalidatesTags: ['Account', 'Itinerary', 'Map', 'Member'],
    }),
  }),
});

export const { useCreateInviteMutation, useListMembersInfiniteQuery, useRemoveMemberMutation } = membersApi;

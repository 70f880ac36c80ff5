import type { ImportConfirmation, ImportPreview, ImportResult, operations } from '@/types/api.gen';

import { baseApi } from './baseApi';

export type ImportOptions = operations['previewImport']['parameters']['query'];

/** The bytes of a file, or pasted text. */
export type ImportContent = ArrayBuffer | string;

// Allows for 5 MiB on a slow mobile connection.
const IMPORT_TIMEOUT_MS = 120_000;

const importsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation<ImportPreview, { content: ImportContent; options: ImportOptions }>({
      query: ({ content, options }) => ({
        url: '/imports/preview',
        method: 'post',
        params: { ...options, fields: options.fields?.join(',') },
        headers: { 'Content-Type': 'application/octet-stream' },
        data: content,
        timeout: IMPORT_TIMEOUT_MS,
      }),
    }),
    confirmImport: build.mutation<ImportResult, ImportConfirmation>({
      query: (data) => ({ url: '/imports', method: 'post', data, timeout: IMPORT_TIMEOUT_MS }),
      invalidatesTags: ['Place', 'Itinerary', 'Map'],
    }),
  }),
});

export const { useConfirmImportMutation, usePreviewImportMutation } = importsApi;

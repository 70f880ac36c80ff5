import { useState } from 'react';

import { type ImportContent, type ImportOptions, usePreviewImportMutation } from '@/store/importsApi';
import type { ImportPreview } from '@/types/api.gen';

export interface PreviewRequest {
  /** Absent for pasted rows. */
  fileName?: string;
  content: ImportContent;
  options: ImportOptions;
}

export interface LoadedPreview {
  request: PreviewRequest;
  preview: ImportPreview;
}

export interface ImportPreviewer {
  /** The last successful preview. It stays while another request runs or fails. */
  loaded?: LoadedPreview;
  /** The request that `isLoading` and `error` describe. */
  lastRequest?: PreviewRequest;
  isLoading: boolean;
  error: unknown;
  requestPreview: (request: PreviewRequest) => void;
  clearPreview: () => void;
}

export function useImportPreview(): ImportPreviewer {
  const [previewImport, { isLoading, error, originalArgs, reset }] = usePreviewImportMutation();
  const [loaded, setLoaded] = useState<LoadedPreview>();

  async function loadPreview(request: PreviewRequest): Promise<void> {
    const { data: preview } = await previewImport(request);
    if (preview) setLoaded({ request, preview });
  }

  return {
    loaded,
    lastRequest: originalArgs,
    isLoading,
    error,
    requestPreview: (request) => void loadPreview(request),
    clearPreview: () => {
      reset();
      setLoaded(undefined);
    },
  };
}

import type { MapService } from '@/services/map';

import { PreviewCircle, PreviewMarker, PreviewPolyline } from './overlays';
import { PreviewMapView } from './PreviewMapView';

/** A browser scrolls a clipped view to reveal a focused child, which displaces a map's drawer. A phone does not. */
function undoClippedViewScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
}

/** MapLibre over a bundled street map of Montevideo. A long press is a right click. */
export function createPreviewMap(): MapService {
  document.addEventListener('scroll', undoClippedViewScroll, { capture: true });
  return { View: PreviewMapView, Marker: PreviewMarker, Circle: PreviewCircle, Polyline: PreviewPolyline };
}

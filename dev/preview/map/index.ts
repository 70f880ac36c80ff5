import type { MapService } from '@/services/map';

import { PreviewCircle, PreviewMarker, PreviewPolyline } from './overlays';
import { PreviewMapView } from './PreviewMapView';

/** MapLibre over a bundled street map of Montevideo. A long press is a right click. */
export function createPreviewMap(): MapService {
  return { View: PreviewMapView, Marker: PreviewMarker, Circle: PreviewCircle, Polyline: PreviewPolyline };
}

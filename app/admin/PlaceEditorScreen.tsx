export function PlaceEditorScreen(): null {
  return null;
}

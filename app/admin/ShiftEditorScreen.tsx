export function ShiftEditorScreen(): null {
  return null;
}

export function ImportSheetHost(): null {
  return null;
}

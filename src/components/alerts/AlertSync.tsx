export function AlertSync(): null {
  return null;
}

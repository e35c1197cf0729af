export function StorageNotice(): null {
  return null;
}

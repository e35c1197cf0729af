export function AlertSettingsSection(): null {
  return null;
}

export function UsageReporter(): null {
  return null;
}

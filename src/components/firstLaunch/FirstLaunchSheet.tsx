export function FirstLaunchSheet(): null {
  return null;
}

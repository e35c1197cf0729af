export function AlertProblemNotice(): null {
  return null;
}

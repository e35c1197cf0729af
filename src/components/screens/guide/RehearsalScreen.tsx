export function RehearsalScreen(): null {
  return null;
}

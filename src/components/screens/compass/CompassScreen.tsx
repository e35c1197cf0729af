export function CompassScreen(): null {
  return null;
}

export function ForecastScreen(): null {
  return null;
}

export function CloudCoverCredit(): null {
  return null;
}

import { useOpenAppLinks } from '@/hooks/useOpenAppLinks';

export function AppLinkHandler(): null {
  useOpenAppLinks();
  return null;
}

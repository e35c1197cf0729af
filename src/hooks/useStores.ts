import { createContext, useContext } from 'react';

import type { Stores } from '@/services/stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) throw new Error('StoresContext has no provider above this component');
  return stores;
}

import { createContext } from 'react';

import type { Services } from '.';
import { useRequiredContext } from '../hooks/useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

import type { Ports } from '../ports/ports';
import type { AppServices } from '../services/composition/appServices';
import { createRequiredContext } from './requiredContext';

export const [AppContext, useAppServices] = createRequiredContext<AppServices>('AppContext');

export function usePorts(): Ports {
  return useAppServices().ports;
}

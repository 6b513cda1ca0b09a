import type { Service } from '../service';

/** Starts `services` in order and disposes of them in reverse order. */
export function combineServices(services: readonly Service[]): Service {
  return {
    start: () => services.forEach((service) => service.start()),
    async dispose() {
      for (const service of [...services].reverse()) await service.dispose();
    },
  };
}

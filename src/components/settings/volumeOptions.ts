import { VOLUME_UNITS } from '../../domain/units/volume';

export const VOLUME_OPTIONS = VOLUME_UNITS.map((unit) => ({ value: unit, label: unit }));

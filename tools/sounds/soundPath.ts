import { join } from 'node:path';
import type { BuiltinSoundId } from '../../src/domain/sounds/builtinSounds';

export function getSoundPath(id: BuiltinSoundId): string {
  return join(__dirname, '../../assets/sounds', `${id}.wav`);
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { COLORS } from '../../../constants/tokens';
import type { BuiltinSoundId } from '../../../domain/sounds/builtinSounds';
import type { Sound } from '../../../domain/sounds/sound';
import { type Scene, SCENE_HEIGHT, SCENE_WIDTH } from './scene';
import {
  ALL_THROUGH_THE_NIGHT_SCENE,
  CRADLE_SONG_SCENE,
  TWINKLE_TWINKLE_SCENE,
  VOICE_SCENE,
  WREN_SONG_SCENE,
} from './songScenes';
import {
  AIR_CONDITIONER_SCENE,
  OCEAN_SCENE,
  RAIN_SCENE,
  VACUUM_CLEANER_SCENE,
  WHITE_NOISE_SCENE,
  WOMB_SCENE,
} from './steadyScenes';

/** The square around a scene's subject. */
const THUMBNAIL_VIEW_BOX = '56 0 88 88';

const BUILTIN_SCENES: Record<BuiltinSoundId, Scene> = {
  rain: RAIN_SCENE,
  ocean: OCEAN_SCENE,
  womb: WOMB_SCENE,
  'white-noise': WHITE_NOISE_SCENE,
  'vacuum-cleaner': VACUUM_CLEANER_SCENE,
  'air-conditioner': AIR_CONDITIONER_SCENE,
  'cradle-song': CRADLE_SONG_SCENE,
  'twinkle-twinkle': TWINKLE_TWINKLE_SCENE,
  'all-through-the-night': ALL_THROUGH_THE_NIGHT_SCENE,
  'wren-song': WREN_SONG_SCENE,
};

function renderLayers(sound: Sound): ReactElement[] {
  const scene = sound.kind === 'builtin' ? BUILTIN_SCENES[sound.id] : VOICE_SCENE;
  return Object.entries(scene.layers).map(
    ([name, { path, opacity, strokeWidth, tone = scene.tone }]) =>
      strokeWidth === undefined ? (
        <Path key={name} d={path} fill={COLORS[tone]} fillOpacity={opacity} />
      ) : (
        <Path
          key={name}
          d={path}
          fill="none"
          stroke={COLORS[tone]}
          strokeOpacity={opacity}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ),
  );
}

/** Fills its parent, which must clip it, with the picture of `sound`. */
export function SoundBackdrop({ sound }: { sound: Sound }): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 items-center overflow-hidden">
      <View>
        <Svg width={SCENE_WIDTH} height={SCENE_HEIGHT}>
          {renderLayers(sound)}
        </Svg>
      </View>
    </View>
  );
}

export function SoundThumbnail({
  sound,
  size = 44,
}: {
  sound: Sound;
  size?: number;
}): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-[10px] bg-card">
      <Svg width={size} height={size} viewBox={THUMBNAIL_VIEW_BOX}>
        {renderLayers(sound)}
      </Svg>
    </View>
  );
}

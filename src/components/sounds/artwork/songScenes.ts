import { drawCircles, drawGround, drawNote, drawSparkles, type Scene } from './scene';

export const CRADLE_SONG_SCENE: Scene = {
  tone: 'feed',
  layers: {
    ground: { path: drawGround('M0 70Q50 78 100 77T200 68'), opacity: 0.09 },
    hood: { path: 'M72 40q0-26 26-27q-3 14 1 27z', opacity: 0.4 },
    blanket: { path: 'M102 40q10-12 23 0z', opacity: 0.3 },
    basket: { path: 'M72 43h56q0 20-18 20h-20q-18 0-18-20z', opacity: 0.62 },
    rocker: { path: 'M88 65l-3 7M112 65l3 7M74 68q26 13 52 0', opacity: 0.55, strokeWidth: 2.8 },
    notes: { path: drawNote(122, 12) + drawNote(148, 26) + drawNote(48, 26), opacity: 0.42 },
  },
};

export const TWINKLE_TWINKLE_SCENE: Scene = {
  tone: 'sleep',
  layers: {
    clouds: {
      path: drawGround('M0 68q18-12 34 3q18-8 30 7q18-7 36 2q18-9 36-2q12-15 30-7q16-15 34-3'),
      opacity: 0.1,
    },
    glow: { path: drawCircles([100, 41, 31]), opacity: 0.08 },
    star: {
      path: 'M98 20q2-4 4 0l5 11l12 2q4 1 1 4l-8 8l2 12q0 4-4 2l-10-5l-10 5q-4 2-4-2l2-12l-8-8q-3-3 1-4l12-2z',
      opacity: 0.68,
      tone: 'feed',
    },
    sparkles: {
      path: drawSparkles(
        [50, 24, 7],
        [36, 48, 3],
        [60, 56, 4],
        [146, 18, 4],
        [154, 46, 7],
        [174, 26, 3],
      ),
      opacity: 0.6,
    },
  },
};

export const ALL_THROUGH_THE_NIGHT_SCENE: Scene = {
  tone: 'diaper',
  layers: {
    farHills: { path: drawGround('M0 62Q30 40 70 62T140 58T200 56'), opacity: 0.05 },
    nearHill: { path: drawGround('M0 82Q90 60 200 80'), opacity: 0.06 },
    moon: { path: 'M117 10a16 16 0 1 0 17 22a14 14 0 0 1-17-22z', opacity: 0.65 },
    cottage: { path: 'M72 72v-16h-4l17-15l7 6v-4h4v8l6 5h-4v15z', opacity: 0.4 },
    window: { path: 'M81 56h8v8h-8z', opacity: 0.95, tone: 'feed' },
    trees: { path: 'M122 52l7 20h-14zM136 58l6 15h-12z', opacity: 0.28 },
    stars: { path: drawSparkles([46, 22, 4], [76, 18, 3], [158, 30, 4]), opacity: 0.55 },
  },
};

export const WREN_SONG_SCENE: Scene = {
  tone: 'health',
  layers: {
    ground: { path: drawGround('M0 80Q60 72 110 80T200 74'), opacity: 0.1 },
    branch: { path: 'M0 60q50 12 100 8t52-8M96 60v7M104 60v7', opacity: 0.35, strokeWidth: 2.2 },
    leaves: {
      path: 'M44 66q-2-12 10-15q2 11-10 15zM152 60q3-11 15-10q-3 11-15 10z',
      opacity: 0.28,
    },
    body: {
      path: 'M82 40l-10-18q3-5 9-5l9 18q6 0 10-4a11 11 0 0 1 21-3l8 2l-8 4q1 26-21 26q-16 0-18-20z',
      opacity: 0.62,
    },
    wing: { path: 'M88 43q10-5 20-1q-2 10-10 9q-7-1-10-8z', opacity: 0.35, tone: 'night' },
    eye: { path: 'M109 30q2.5 3 5 0', opacity: 0.9, strokeWidth: 1.5, tone: 'night' },
    notes: { path: drawNote(144, 20) + drawNote(160, 10), opacity: 0.42 },
  },
};

export const VOICE_SCENE: Scene = {
  tone: 'feed',
  layers: {
    ground: { path: drawGround('M0 78Q50 68 100 73T200 72'), opacity: 0.09 },
    capsule: { path: 'M90 23a10 10 0 0 1 20 0v18a10 10 0 0 1-20 0z', opacity: 0.62 },
    stand: { path: 'M83 41a17 17 0 0 0 34 0M100 58v11M91 70h18', opacity: 0.55, strokeWidth: 2.8 },
    nearWaves: { path: 'M72 28q-5 10 0 20M128 28q5 10 0 20', opacity: 0.4, strokeWidth: 2.2 },
    farWaves: { path: 'M62 22q-8 16 0 32M138 22q8 16 0 32', opacity: 0.2, strokeWidth: 2.2 },
  },
};

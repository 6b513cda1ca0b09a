import { drawCircles, drawGround, drawSparkles, type Scene } from './scene';

export const RAIN_SCENE: Scene = {
  tone: 'play',
  layers: {
    ground: { path: drawGround('M0 76Q50 66 100 72T200 70'), opacity: 0.1 },
    farClouds: {
      path: 'M22 34a7 7 0 0 1 1-14a11 11 0 0 1 21 1a6.5 6.5 0 0 1 1 13zM150 40a7 7 0 0 1 1-14a11 11 0 0 1 21 1a6.5 6.5 0 0 1 1 13z',
      opacity: 0.16,
    },
    farDrops: {
      path: 'M28 41l-1.5 5M41 44l-1.5 5M32 56l-1.5 5M54 55l-1.5 5M156 47l-1.5 5M169 48l-1.5 5M144 58l-1.5 5M162 59l-1.5 5',
      opacity: 0.28,
      strokeWidth: 1.5,
    },
    cloud: {
      path: 'M78 43a10 10 0 0 1 0-20a16 16 0 0 1 29-4a11 11 0 0 1 15 7a8.5 8.5 0 0 1 1 17z',
      opacity: 0.6,
    },
    nearDrops: {
      path: 'M81 50l-2 7M94 50l-3 11M107 50l-2 7M120 50l-3 11M85 63l-1.5 5M103 63l-1.5 5',
      opacity: 0.7,
      strokeWidth: 2.2,
    },
    ripple: { path: 'M88 78a12 2.5 0 1 0 24 0a12 2.5 0 1 0-24 0', opacity: 0.35, strokeWidth: 1.2 },
  },
};

export const OCEAN_SCENE: Scene = {
  tone: 'diaper',
  layers: {
    stars: { path: drawSparkles([44, 22, 4], [66, 38, 2.5], [172, 40, 2.5]), opacity: 0.5 },
    moon: { path: drawCircles([148, 23, 9]), opacity: 0.25 },
    farWave: { path: drawGround('M0 58q17-10 34 0t33 0t33 0t33 0t34 0t33 0'), opacity: 0.05 },
    sails: { path: 'M101 11q17 17 20 39h-20zM97 21v29h-18q6-17 18-29z', opacity: 0.62 },
    hull: { path: 'M74 54h52q-4 11-14 11h-24q-10 0-14-11z', opacity: 0.45 },
    nearWave: { path: drawGround('M0 72q25 10 50 0t50-2t50 2t50-2'), opacity: 0.06 },
    crests: {
      path: 'M26 66q6 0 9-4q3 4 9 4M73 74q6 0 9-4q3 4 9 4t9-4q3 4 9 4t9-4q3 4 9 4M152 64q6 0 9-4q3 4 9 4',
      opacity: 0.45,
      strokeWidth: 1.8,
    },
  },
};

export const WOMB_SCENE: Scene = {
  tone: 'health',
  layers: {
    ground: { path: drawGround('M0 58Q50 84 100 84T200 58'), opacity: 0.1 },
    outerGlow: { path: drawCircles([100, 43, 35]), opacity: 0.07 },
    innerGlow: { path: drawCircles([100, 43, 26]), opacity: 0.11 },
    heart: {
      path: 'M100 59c-10-7-16-12-16-20a8.5 8.5 0 0 1 16-4a8.5 8.5 0 0 1 16 4c0 8-6 13-16 20z',
      opacity: 0.65,
    },
    pulse: {
      path: 'M0 43h34l4-9l6 18l5-13l3 4h8M140 43h8l4-9l6 18l5-13l3 4h34',
      opacity: 0.35,
      strokeWidth: 1.8,
    },
  },
};

export const WHITE_NOISE_SCENE: Scene = {
  tone: 'muted',
  layers: {
    ground: { path: drawGround('M0 74Q50 82 100 77T200 76'), opacity: 0.1 },
    outerBars: {
      path: 'M19 39v6M28 36v12M37 38v8M46 33v18M154 35v14M163 37v10M172 35v14M181 40v4',
      opacity: 0.18,
      strokeWidth: 4,
    },
    middleBars: {
      path: 'M55 35v14M64 28v28M73 32v20M127 27v30M136 33v18M145 30v24',
      opacity: 0.36,
      strokeWidth: 4,
    },
    innerBars: {
      path: 'M82 22v40M91 28v28M100 16v52M109 24v36M118 30v24',
      opacity: 0.68,
      strokeWidth: 4,
    },
  },
};

export const VACUUM_CLEANER_SCENE: Scene = {
  tone: 'sleep',
  layers: {
    floor: { path: drawGround('M0 73H200'), opacity: 0.1 },
    hose: { path: 'M109 50C96 44 112 14 96 13Q89 13 87 21', opacity: 0.4, strokeWidth: 4.5 },
    wand: { path: 'M86 25L76 64', opacity: 0.65, strokeWidth: 3 },
    nozzle: { path: 'M62 72q0-7 7-7h14q4 0 4 7z', opacity: 0.65 },
    canister: { path: 'M103 68q-3 0-3-4q2-20 22-20q16 0 16 16v8z', opacity: 0.6 },
    wheel: { path: drawCircles([126, 64, 9]), opacity: 1, tone: 'night' },
    hub: { path: drawCircles([126, 64, 7], [126, 64, 1]), opacity: 0.65, strokeWidth: 2 },
    dust: {
      path: drawSparkles([48, 60, 4], [38, 46, 2.5], [58, 42, 3], [140, 22, 3.5]),
      opacity: 0.5,
    },
    exhaust: {
      path: 'M145 52q5-3 10 0t10 0M145 61q5-3 10 0t10 0t10 0',
      opacity: 0.28,
      strokeWidth: 1.8,
    },
  },
};

export const AIR_CONDITIONER_SCENE: Scene = {
  tone: 'play',
  layers: {
    ground: { path: drawGround('M0 68Q40 64 90 78T200 72'), opacity: 0.1 },
    housing: { path: 'M69 14h62q6 0 6 6v13q0 9-9 9h-56q-9 0-9-9v-13q0-6 6-6z', opacity: 0.52 },
    vents: { path: 'M73 35h54M122 22h6', opacity: 0.85, strokeWidth: 2.5, tone: 'night' },
    airflow: {
      path: 'M80 49q1 10-8 16M93 49q2 12-3 21M107 49q-2 12 3 21M120 49q-1 10 8 16',
      opacity: 0.55,
      strokeWidth: 2.2,
    },
    snowflakes: {
      path: 'M155 43v14M149 46.5l12 7M149 53.5l12-7M44 37v10M39.5 39.5l9 5M39.5 44.5l9-5',
      opacity: 0.35,
      strokeWidth: 1.5,
    },
  },
};

/** A sleeping wren on a crescent moon. The in-app logo and the PNG icons both draw these shapes. */
import { COLORS } from './tokens';

export interface LogoShape {
  /** SVG path data. */
  path: string;
  color: string;
  /** When set, the path is stroked with round caps instead of filled. */
  strokeWidth?: number;
  /** In single-colour icons, a solid shape adds to the silhouette and a cutout is removed from it. */
  monochrome: 'solid' | 'cutout' | 'hidden';
}

/** The side of the square coordinate system. */
export const LOGO_VIEW_BOX_SIZE = 512;

const FLIGHT_FEATHER_COLOR = '#7D8ADB';
const MOON_PATH = 'M177 38A232 232 0 1 0 485 294A204 204 0 1 1 177 38Z';

/** In painting order. */
export const LOGO_SHAPES: Record<string, LogoShape> = {
  largeStar: {
    path: 'M312 44Q316 72 344 76Q316 80 312 108Q308 80 280 76Q308 72 312 44Z',
    color: COLORS.accent,
    monochrome: 'solid',
  },
  smallStar: {
    path: 'M408 106Q410 122 426 124Q410 126 408 142Q406 126 390 124Q406 122 408 106Z',
    color: COLORS.ink,
    monochrome: 'solid',
  },
  beak: {
    path: 'M408 238Q436 244 453 262Q455 266 450 265Q430 260 406 263Z',
    color: COLORS.accent,
    monochrome: 'solid',
  },
  tail: {
    path: 'M177 305C175 262 152 226 137 194C131 180 143 167 157 172C156 154 178 146 190 160C199 147 219 151 219 168C218 200 222 232 250 262Z',
    color: FLIGHT_FEATHER_COLOR,
    monochrome: 'solid',
  },
  tailBars: {
    path: 'M162 201Q179 188 201 187M175 226Q188 216 204 215',
    color: COLORS.sleep,
    strokeWidth: 7,
    monochrome: 'cutout',
  },
  body: {
    path: 'M177 305C176 272 198 250 228 243C248 238 260 231 272 217C289 195 311 182 341 182C385 182 416 212 418 252C419 268 423 284 422 304C418 374 366 424 298 424C228 424 179 372 177 305Z',
    color: COLORS.sleep,
    monochrome: 'solid',
  },
  breast: {
    path: 'M420.5 271C422 282 423 292 422.5 304C418 374 366 424 298 424L250 396C300 398 338 372 353 332C365 300 386 276 420.5 271Z',
    color: COLORS.ink,
    monochrome: 'hidden',
  },
  wing: {
    path: 'M206 294C236 296 256 278 284 278C310 278 327 297 325 320C323 346 301 362 275 361C241 359 211 334 202 300Q201 294 206 294Z',
    color: FLIGHT_FEATHER_COLOR,
    monochrome: 'cutout',
  },
  wingBars: {
    path: 'M238 312Q236 319 240 326M263 305Q258 322 266 339M289 301Q283 320 291 339',
    color: COLORS.sleep,
    strokeWidth: 7,
    monochrome: 'solid',
  },
  eyebrowStripe: {
    path: 'M394 224C372 203 328 202 300 234C330 217 364 216 390 228Q397 230 394 224Z',
    color: COLORS.ink,
    monochrome: 'hidden',
  },
  closedEye: {
    path: 'M346 244Q362 264 384 249',
    color: COLORS.dusk,
    strokeWidth: 8,
    monochrome: 'cutout',
  },
  moonClearance: { path: MOON_PATH, color: 'none', strokeWidth: 22, monochrome: 'cutout' },
  moon: { path: MOON_PATH, color: COLORS.gold, monochrome: 'solid' },
  moonHighlight: {
    path: 'M177 38A217 217 0 1 0 485 294A204 204 0 1 1 177 38Z',
    color: COLORS.accent,
    monochrome: 'hidden',
  },
};

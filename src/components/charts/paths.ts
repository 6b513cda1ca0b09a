export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/** Returns SVG path data. The shapes of a series are concatenated and drawn as one path. */
export function getRectanglePath({ x, y, width, height }: Rectangle, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}` +
    `V${y + radius}${arc} ${x + radius} ${y}Z`
  );
}

export function getCirclePath({ x, y }: Point, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
}

export function getLinePath(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

export interface StoneShape {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
  /** Clockwise, in degrees. */
  rotation: number;
}

export function getStoneTransform({x, y, rotation}: StoneShape): string {
  return `translate(${x} ${y}) rotate(${rotation})`;
}

/** Converts `points` from multiples of the stone's radii to SVG coordinates. */
function scalePoints(shape: StoneShape, ...points: [number, number][]): string {
  return points
    .map(([x, y]) => `${x * shape.radiusX} ${y * shape.radiusY}`)
    .join(' ');
}

/** Returns the SVG path of a stone centred on the origin. */
export function getStonePath(shape: StoneShape): string {
  return [
    `M${scalePoints(shape, [-1, 0.2])}`,
    `C${scalePoints(shape, [-1, -0.7], [-0.5, -1], [0.1, -1])}`,
    `C${scalePoints(shape, [0.65, -1], [1, -0.55], [1, 0.15])}`,
    `C${scalePoints(shape, [1, 0.8], [0.55, 0.9], [0, 0.9])}`,
    `C${scalePoints(shape, [-0.6, 0.9], [-1, 0.85], [-1, 0.2])}Z`,
  ].join('');
}

/** Returns the SVG path of the highlight on a stone's upper left. */
export function getStoneHighlightPath(shape: StoneShape): string {
  return [
    `M${scalePoints(shape, [-0.7, -0.2])}`,
    `Q${scalePoints(shape, [-0.5, -0.62], [-0.1, -0.64])}`,
  ].join('');
}

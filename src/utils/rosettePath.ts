/** Each ring is a set of phase-shifted curves r = radius + amplitude·sin(lobeCount·θ + φ). */
const RINGS = [
  { radius: 0.8, amplitude: 0.18, lobeCount: 12, curveCount: 9 },
  { radius: 0.5, amplitude: 0.14, lobeCount: 8, curveCount: 8 },
  { radius: 0.22, amplitude: 0.11, lobeCount: 6, curveCount: 6 },
];

const POINTS_PER_LOBE = 20;
const FULL_TURN = 2 * Math.PI;
const ICON_MAX_SIZE = 64;
const ICON_CURVE_COUNT = 3;

function createCurvePath(
  ring: (typeof RINGS)[number],
  phase: number,
  size: number,
): string {
  const pointCount = ring.lobeCount * POINTS_PER_LOBE;
  const center = size / 2;
  const points = Array.from({ length: pointCount }, (_, index) => {
    const angle = (FULL_TURN * index) / pointCount;
    const radius =
      center *
      (ring.radius + ring.amplitude * Math.sin(ring.lobeCount * angle + phase));
    const x = center + radius * Math.cos(angle);
    const y = center + radius * Math.sin(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

/** Returns SVG path data for a rosette in a square with side `size`. */
export function createRosettePath(size: number): string {
  return RINGS.flatMap(ring => {
    const curveCount =
      size <= ICON_MAX_SIZE ? ICON_CURVE_COUNT : ring.curveCount;
    return Array.from({ length: curveCount }, (_, index) =>
      createCurvePath(ring, (FULL_TURN * index) / curveCount, size),
    );
  }).join('');
}

// Drawing primitives for the sample notes. Boxes are [x, y, width, height] and
// points are [x, y], in fractions of the note; radii are fractions of its short edge.
const FULL_TURN = 2 * Math.PI;
const CAP_HEIGHT_RATIO = 0.72;
const ROSETTE_RINGS = [
  { radius: 0.82, amplitude: 0.16, curveCount: 10, lobeRatio: 1 },
  { radius: 0.52, amplitude: 0.14, curveCount: 8, lobeRatio: 2 / 3 },
  { radius: 0.22, amplitude: 0.14, curveCount: 6, lobeRatio: 1 / 2 },
];

function range(count) {
  return Array.from({ length: count }, (_, index) => index);
}

export class Engraver {
  constructor(context, width, height) {
    Object.assign(this, { context, width, height });
    this.shortEdge = Math.min(width, height);
  }

  toPixels([x, y, boxWidth = 0, boxHeight = 0]) {
    const { width, height } = this;
    return [x * width, y * height, boxWidth * width, boxHeight * height];
  }

  /** Traces `getPoint(t)`, in pixels, for t from 0 to 1. */
  traceCurve(getPoint, stepCount = 480) {
    this.context.beginPath();
    for (const step of range(stepCount + 1)) {
      this.context.lineTo(...getPoint(step / stepCount));
    }
  }

  tracePolarCurve(center, getRadius) {
    const [x, y] = this.toPixels(center);
    this.traceCurve(t => {
      const angle = t * FULL_TURN;
      const radius = getRadius(angle) * this.shortEdge;
      return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
    });
  }

  stroke(color, lineWidth) {
    Object.assign(this.context, { strokeStyle: color, lineWidth });
    this.context.stroke();
  }

  fill(color) {
    this.context.fillStyle = color;
    this.context.fill();
  }

  /** Fills `box` with one color, or with a left-to-right gradient of several. */
  fillBox(box, ...colors) {
    const [x, y, width, height] = this.toPixels(box);
    const gradient = this.context.createLinearGradient(x, y, x + width, y);
    colors.forEach((color, index) =>
      gradient.addColorStop(index / Math.max(colors.length - 1, 1), color),
    );
    this.context.fillStyle = gradient;
    this.context.fillRect(x, y, width, height);
  }

  strokeBox(box, color, lineWidth) {
    this.context.beginPath();
    this.context.rect(...this.toPixels(box));
    this.stroke(color, lineWidth);
  }

  /** Covers the note with fine interfering waves. */
  drawWaves(color) {
    const spacing = 9;
    for (const row of range(this.height / spacing + 8)) {
      this.traceCurve(t => {
        const x = t * this.width;
        const offset =
          16 * Math.sin(x / 70 + row / 5) + 9 * Math.sin(x / 190 - row / 9);
        return [x, (row - 4) * spacing + offset];
      }, 200);
      this.stroke(color, 1.2);
    }
  }

  /** Fills `box` with braided sine curves along its longer side. */
  drawBraid(box, color) {
    const [x, y, width, height] = this.toPixels(box);
    const curveCount = 6;
    const waveCount = Math.round(Math.max(width / height, height / width) / 2);
    for (const index of range(curveCount)) {
      this.traceCurve(t => {
        const wave =
          0.5 +
          0.44 * Math.sin(FULL_TURN * (waveCount * t + index / curveCount));
        return width > height
          ? [x + t * width, y + wave * height]
          : [x + wave * width, y + t * height];
      }, 900);
      this.stroke(color, 1.3);
    }
  }

  drawRosette(center, size, color, lobeCount = 12) {
    for (const { radius, amplitude, curveCount, lobeRatio } of ROSETTE_RINGS) {
      const lobes = Math.round(lobeCount * lobeRatio);
      for (const index of range(curveCount)) {
        const phase = (FULL_TURN * index) / curveCount;
        this.tracePolarCurve(
          center,
          angle =>
            size * (radius + amplitude * Math.sin(lobes * angle + phase)),
        );
        this.stroke(color, 1.3);
      }
    }
  }

  /** A solid disc with a scalloped edge. */
  drawMedallion(center, size, color, lobeCount = 16) {
    this.tracePolarCurve(
      center,
      angle =>
        size * (0.93 + 0.07 * Math.abs(Math.sin((lobeCount * angle) / 2))),
    );
    this.fill(color);
  }

  /** A round, line-engraved landscape: a rising sun behind ridges. */
  drawVignette(center, size, { ink, paper, sun = ink }) {
    const [x, y] = this.toPixels(center);
    const radius = size * this.shortEdge;
    this.drawMedallion(center, size * 1.14, ink, 48);
    this.context.save();
    this.tracePolarCurve(center, () => size);
    this.fill(paper);
    this.context.clip();
    const sunCenter = [center[0], (y - 0.12 * radius) / this.height];
    for (const ring of range(46)) {
      this.tracePolarCurve(
        sunCenter,
        angle => size * (0.3 + ring * (0.024 + 0.0007 * Math.sin(24 * angle))),
      );
      this.stroke(ink, 0.5 + ring / 20);
    }
    this.tracePolarCurve(sunCenter, () => size * 0.24);
    this.fill(sun);
    for (const ridge of range(4)) {
      const getPoint = (t, depth) => [
        x + (2 * t - 1) * radius,
        y +
          depth +
          radius *
            (0.06 +
              0.2 * ridge +
              0.13 * Math.sin(t * (8 - ridge) + 2.2 * ridge + 0.6) +
              0.035 * Math.sin(t * (23 - 4 * ridge) + ridge)),
      ];
      this.traceCurve(t => getPoint(t, 0), 90);
      this.context.lineTo(x + radius, y + radius);
      this.context.lineTo(x - radius, y + radius);
      this.fill(paper);
      for (const line of range(24)) {
        this.traceCurve(t => getPoint(t, line * 6), 90);
        this.stroke(ink, Math.max(4.6 + 0.3 * ridge - line * 0.42, 0.8));
      }
    }
    this.context.restore();
    this.tracePolarCurve(center, () => size * 1.03);
    this.stroke(paper, 3);
  }

  /** Centers `text` in `box`, with capitals as high as the box, narrowed if too wide. */
  drawText(text, box, color, font = 'Fraunces') {
    const [x, y, width, height] = this.toPixels(box);
    const { context } = this;
    context.save();
    context.font = `${Math.round(height / CAP_HEIGHT_RATIO)}px ${font}`;
    context.fillStyle = color;
    const textWidth = context.measureText(text).width;
    context.translate(x + width / 2, y + height);
    context.scale(Math.min(width / textWidth, 1), 1);
    context.fillText(text, -textWidth / 2, 0);
    context.restore();
  }

  drawStar(center, size, color) {
    const [x, y] = this.toPixels(center);
    this.traceCurve(t => {
      const isTip = Math.round(t * 10) % 2 === 0;
      const radius = size * this.shortEdge * (isTip ? 1 : 0.42);
      const angle = t * FULL_TURN;
      return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
    }, 10);
    this.fill(color);
  }
}

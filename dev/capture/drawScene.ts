import type { Point, Size } from '../../src/utils/geometry';

/** Where the simulated user has laid the note, in canvas pixels. */
export interface NotePlacement {
  center: Point;
  bounds: Size;
  degrees: number;
}

interface Scene {
  note: HTMLImageElement | null;
  placement: NotePlacement;
  zoom: number;
  isTorchOn: boolean;
}

const GRAIN_LINE_COUNT = 90;
const NOTE_FILL_RATIO = 0.9;
const NOTE_SKEW_DEGREES = -1.2;

function drawTable(context: CanvasRenderingContext2D, { width, height }: Size) {
  const wood = context.createLinearGradient(0, 0, width, height);
  wood.addColorStop(0, '#8d7256');
  wood.addColorStop(1, '#6f563e');
  context.fillStyle = wood;
  context.fillRect(0, 0, width, height);

  for (let index = 0; index < GRAIN_LINE_COUNT; index++) {
    const x = (width * (index + Math.sin(index * 7.3))) / GRAIN_LINE_COUNT;
    const bend = 50 * Math.sin(index / 9);
    context.strokeStyle = index % 3 === 0 ? '#ffffff08' : '#2b1a0c12';
    context.lineWidth = 5 + 4 * Math.sin(index * 3.1);
    context.beginPath();
    context.moveTo(x, 0);
    context.bezierCurveTo(
      x + bend,
      height / 3,
      x - bend,
      (2 * height) / 3,
      x,
      height,
    );
    context.stroke();
  }
}

function drawNote(
  context: CanvasRenderingContext2D,
  note: HTMLImageElement,
  { center, bounds, degrees }: NotePlacement,
) {
  const scale =
    NOTE_FILL_RATIO *
    Math.min(bounds.width / note.width, bounds.height / note.height);
  const width = note.width * scale;
  const height = note.height * scale;
  context.translate(center.x, center.y);
  context.rotate(((degrees + NOTE_SKEW_DEGREES) * Math.PI) / 180);
  context.fillStyle = '#0003';
  context.fillRect(-width / 2 + 4, -height / 2 + 7, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(note, -width / 2, -height / 2, width, height);
}

/** Draws what the stand-in camera sees: a wooden table, with or without a note. */
export function drawScene(
  canvas: HTMLCanvasElement,
  { note, placement, zoom, isTorchOn }: Scene,
): void {
  const { width, height } = canvas;
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.setTransform(
    zoom,
    0,
    0,
    zoom,
    (width * (1 - zoom)) / 2,
    (height * (1 - zoom)) / 2,
  );
  drawTable(context, canvas);
  if (note) {
    drawNote(context, note, placement);
  }
  context.resetTransform();
  if (isTorchOn) {
    context.fillStyle = '#fff6dc1f';
    context.fillRect(0, 0, width, height);
  }
}

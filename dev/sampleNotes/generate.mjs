// Draws the JPEGs in this directory. Usage: node dev/sampleNotes/generate.mjs
import { readFile, writeFile } from 'node:fs/promises';

import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

import { drawDesk, drawUnlitNote, NOTE_DESIGNS } from './designs.mjs';
import { Engraver } from './engraver.mjs';

const LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 72;
const FONT_FILES = {
  Fraunces: 'Fraunces-SemiBold.ttf',
  Inter: 'Inter-SemiBold.ttf',
  Mono: 'IBMPlexMono-SemiBold.ttf',
};

const CanvasKit = await initCanvasKit();

async function writeJpeg(name, proportions, draw) {
  const scale = LONG_EDGE_PX / Math.max(...proportions);
  const [width, height] = proportions.map(edge => Math.round(edge * scale));
  const canvas = CanvasKit.MakeCanvas(width, height);
  for (const [family, fileName] of Object.entries(FONT_FILES)) {
    const url = new URL(`../../src/assets/fonts/${fileName}`, import.meta.url);
    canvas.loadFont(await readFile(url), { family });
  }
  draw(new Engraver(canvas.getContext('2d'), width, height));
  const [, base64] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
  await writeFile(new URL(`${name}.jpg`, import.meta.url), base64, 'base64');
  canvas.dispose();
}

for (const { id, sizeMm, front, back } of NOTE_DESIGNS) {
  await writeJpeg(`${id}-front`, sizeMm, front);
  await writeJpeg(`${id}-back`, sizeMm, back);
}
await writeJpeg('desk', [4, 3], drawDesk);
await writeJpeg('unlit', [140, 77], drawUnlitNote);

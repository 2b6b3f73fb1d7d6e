import fc from 'fast-check';

import {
  FRAME_MARGIN,
  HINT_CLEARANCE,
  NOTE_ASPECT_RATIO,
  layOutGuideFrame,
  mapFrameToPhoto,
  rotateSize,
} from './guideFrameGeometry';

const PARAMETERS = { seed: 2400, numRuns: 500 };
const TOLERANCE = 1e-6;

const rotations = fc.constantFrom(0 as const, 90 as const, -90 as const);
const photoSizes = fc.record({
  width: fc.integer({ min: 900, max: 2400 }),
  height: fc.integer({ min: 900, max: 2400 }),
});

/** Windows from a small phone to a tablet, with the area between the top bar and the controls. */
const windows = fc
  .record({
    width: fc.integer({ min: 320, max: 1366 }),
    height: fc.integer({ min: 568, max: 1366 }),
    top: fc.integer({ min: 56, max: 130 }),
    bottom: fc.integer({ min: 100, max: 180 }),
  })
  .map(({ width, height, top, bottom }) => ({
    previewSize: { width, height },
    area: { x: 0, y: top, width, height: height - top - bottom },
  }));

const framings = fc
  .tuple(windows, rotations)
  .map(([{ area, previewSize }, rotation]) => ({
    frame: layOutGuideFrame(area, rotation),
    previewSize,
    rotation,
  }));

describe('layOutGuideFrame', () => {
  it('has the aspect ratio of a note, as the user sees it', () => {
    const property = fc.property(framings, ({ frame, rotation }) => {
      const { width, height } = rotateSize(frame, rotation);

      expect(width / height).toBeCloseTo(NOTE_ASPECT_RATIO);
    });
    fc.assert(property, PARAMETERS);
  });

  it('is centered in the area', () => {
    const property = fc.property(windows, rotations, ({ area }, rotation) => {
      const frame = layOutGuideFrame(area, rotation);

      expect(frame.x + frame.width / 2).toBeCloseTo(area.x + area.width / 2);
      expect(frame.y + frame.height / 2).toBeCloseTo(area.y + area.height / 2);
    });
    fc.assert(property, PARAMETERS);
  });

  it('is as large as the margin and the hint clearance allow', () => {
    const property = fc.property(windows, rotations, ({ area }, rotation) => {
      const frame = rotateSize(layOutGuideFrame(area, rotation), rotation);
      const bounds = rotateSize(area, rotation);

      const spareWidth = bounds.width - frame.width - 2 * FRAME_MARGIN;
      const spareHeight = bounds.height - frame.height - 2 * HINT_CLEARANCE;
      expect(Math.abs(Math.min(spareWidth, spareHeight))).toBeLessThan(
        TOLERANCE,
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it.each([
    [320, 370],
    [390, 590],
    [430, 670],
  ])(
    'is longer sideways than upright in a %i x %i pt phone area',
    (width, height) => {
      const area = { x: 0, y: 0, width, height };

      expect(layOutGuideFrame(area, 90).height).toBeGreaterThan(
        layOutGuideFrame(area, 0).width,
      );
    },
  );

  it('is empty in an area smaller than its clearances', () => {
    const frame = layOutGuideFrame({ x: 0, y: 0, width: 20, height: 20 }, 0);

    expect(frame).toMatchObject({ width: 0, height: 0 });
  });
});

describe('mapFrameToPhoto', () => {
  it('stays inside the photo', () => {
    const property = fc.property(framings, photoSizes, (framing, photoSize) => {
      const { x, y, w, h } = mapFrameToPhoto(framing, photoSize);

      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(w, h)).toBeGreaterThan(0);
      expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1);
    });
    fc.assert(property, PARAMETERS);
  });

  it('covers a landscape note in the upright photo for every rotation', () => {
    const property = fc.property(framings, photoSizes, (framing, photoSize) => {
      const { w, h } = mapFrameToPhoto(framing, photoSize);

      expect((w * photoSize.width) / (h * photoSize.height)).toBeCloseTo(
        NOTE_ASPECT_RATIO,
        1,
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it('excludes the sides of the photo that the preview crops', () => {
    const previewSize = { width: 300, height: 800 };
    const frame = { x: 0, y: 0, ...previewSize };

    const region = mapFrameToPhoto(
      { frame, previewSize, rotation: 0 },
      { width: 1800, height: 2400 },
    );

    expect(region).toEqual({ x: 0.25, y: 0, w: 0.5, h: 1 });
  });

  it.each([
    {
      rotation: 0 as const,
      corner: 'top left',
      expected: { x: 0, y: 0, w: 0.25, h: 0.125 },
    },
    {
      rotation: 90 as const,
      corner: 'bottom left',
      expected: { x: 0, y: 0.75, w: 0.125, h: 0.25 },
    },
    {
      rotation: -90 as const,
      corner: 'top right',
      expected: { x: 0.875, y: 0, w: 0.125, h: 0.25 },
    },
  ])(
    "maps the screen's top left to the photo's $corner at $rotation degrees",
    ({ rotation, expected }) => {
      const previewSize = { width: 400, height: 800 };
      const frame = { x: 0, y: 0, width: 100, height: 100 };

      const region = mapFrameToPhoto(
        { frame, previewSize, rotation },
        rotateSize(previewSize, rotation),
      );

      expect(region).toEqual(expected);
    },
  );
});

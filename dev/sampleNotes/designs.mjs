// Original artwork that carries the inscriptions, serial format, proportions
// and colors of a catalog type, so that the real analysis identifies it.
const WHOLE_NOTE = [0, 0, 1, 1];
const CREAM = '#f1eedf';

function drawDollarFrame(engraver, ink) {
  engraver.fillBox(WHOLE_NOTE, CREAM);
  engraver.drawWaves(`${ink}22`);
  engraver.strokeBox([0.008, 0.02, 0.984, 0.96], CREAM, 36);
  for (const band of [
    [0.02, 0.05, 0.96, 0.075],
    [0.02, 0.875, 0.96, 0.075],
    [0.02, 0.05, 0.032, 0.9],
    [0.948, 0.05, 0.032, 0.9],
  ]) {
    engraver.fillBox(band, ink);
    engraver.drawBraid(band, `${CREAM}cc`);
  }
  engraver.strokeBox([0.057, 0.137, 0.886, 0.726], ink, 2);
  for (const x of [0.078, 0.922]) {
    for (const [y, size] of [
      [0.21, 0.15],
      [0.82, 0.12],
    ]) {
      engraver.drawMedallion([x, y], size + 0.01, CREAM);
      engraver.drawMedallion([x, y], size, ink);
      engraver.drawRosette([x, y], size * 0.95, `${CREAM}30`);
      engraver.drawText(
        '5',
        [x - 0.04, y - size * 0.55, 0.08, size * 1.1],
        CREAM,
      );
    }
  }
  engraver.fillBox([0.28, 0.835, 0.44, 0.125], ink);
  engraver.strokeBox([0.28, 0.835, 0.44, 0.125], CREAM, 3);
  engraver.drawText('FIVE DOLLARS', [0.3, 0.862, 0.4, 0.072], CREAM);
  engraver.drawText(
    'THE UNITED STATES OF AMERICA',
    [0.17, 0.16, 0.66, 0.058],
    ink,
  );
}

const starDollar = {
  id: 'star-dollar',
  sizeMm: [156, 66],
  front(engraver) {
    const ink = '#2e3633';
    const red = '#bb2a2e';
    drawDollarFrame(engraver, ink);
    engraver.fillBox([0.34, 0.05, 0.32, 0.075], ink);
    engraver.drawText('UNITED STATES NOTE', [0.35, 0.066, 0.3, 0.042], CREAM);
    engraver.drawVignette([0.49, 0.545], 0.235, { ink, paper: CREAM });
    engraver.drawText(
      'THIS NOTE IS LEGAL TENDER',
      [0.14, 0.4, 0.22, 0.03],
      ink,
      'Inter',
    );
    engraver.drawText(
      'FOR ALL DEBTS, PUBLIC AND PRIVATE',
      [0.11, 0.455, 0.26, 0.028],
      ink,
      'Inter',
    );
    engraver.drawMedallion([0.76, 0.57], 0.15, red, 36);
    engraver.drawRosette([0.76, 0.57], 0.13, CREAM);
    engraver.drawText('SERIES 1963', [0.6, 0.765, 0.14, 0.034], ink, 'Inter');
    for (const [x, y] of [
      [0.12, 0.665],
      [0.61, 0.285],
    ]) {
      engraver.drawStar([x + 0.012, y + 0.03], 0.034, red);
      engraver.drawText('04172958A', [x + 0.033, y, 0.205, 0.058], red, 'Mono');
    }
  },
  back(engraver) {
    const ink = '#2c6a48';
    drawDollarFrame(engraver, ink);
    engraver.drawBraid([0.07, 0.47, 0.86, 0.2], `${ink}88`);
    for (const x of [0.26, 0.74]) {
      engraver.drawMedallion([x, 0.56], 0.21, CREAM);
      engraver.drawRosette([x, 0.56], 0.21, ink);
    }
    engraver.drawVignette([0.5, 0.565], 0.21, { ink, paper: CREAM });
    engraver.drawText('IN GOD WE TRUST', [0.38, 0.255, 0.24, 0.038], ink);
  },
};

const EURO_INK = '#9c4a17';

function drawEuroGround(engraver, vignetteCenter) {
  engraver.fillBox(WHOLE_NOTE, '#f9efd6', '#f7dba6', '#f0ab5c', '#f6cd83');
  engraver.drawWaves('#c9701f40');
  engraver.drawRosette(vignetteCenter, 0.56, '#c9641a66', 18);
  engraver.drawVignette(vignetteCenter, 0.27, {
    ink: EURO_INK,
    paper: '#fbe6bc',
    sun: '#e8861c',
  });
  engraver.drawText('50', [0.04, 0.06, 0.13, 0.13], EURO_INK, 'Inter');
  engraver.drawText('50', [0.04, 0.8, 0.14, 0.14], '#1f7a5c', 'Inter');
  ['EURO', 'ΕΥΡΩ', 'ЕВРО'].forEach((word, index) =>
    engraver.drawText(
      word,
      [0.19, 0.78 + index * 0.06, 0.1, 0.04],
      EURO_INK,
      'Inter',
    ),
  );
}

const euro = {
  id: 'euro',
  sizeMm: [140, 77],
  front(engraver) {
    drawEuroGround(engraver, [0.58, 0.63]);
    engraver.drawRosette([0.17, 0.5], 0.2, '#c9a05a77');
    engraver.drawText('50', [0.46, 0.06, 0.24, 0.22], EURO_INK, 'Inter');
    ['BCE ECB ЕЦБ EZB EKP', 'EKT ESB EKB BĊE EBC', '2017'].forEach(
      (line, index) =>
        engraver.drawText(
          line,
          [0.19, 0.07 + index * 0.058, 0.25, 0.032],
          '#23457f',
          'Inter',
        ),
    );
    const stripe = [0.83, 0, 0.09, 1];
    engraver.fillBox(stripe, '#cfd6dc', '#f1e9f2', '#bfd9d6');
    engraver.drawBraid(stripe, '#7d8ea3');
  },
  back(engraver) {
    drawEuroGround(engraver, [0.53, 0.56]);
    engraver.drawText('50', [0.8, 0.78, 0.17, 0.16], EURO_INK, 'Inter');
    engraver.drawText(
      'UB2718281837',
      [0.64, 0.07, 0.32, 0.058],
      '#26221e',
      'Mono',
    );
  },
};

function drawFrancSide(engraver, { bankNames, words }) {
  const ink = '#9c1f2b';
  engraver.fillBox(WHOLE_NOTE, '#f6c3b8', '#ee8f85', '#e8706c');
  engraver.drawWaves('#b5222f40');
  engraver.drawRosette([0.5, 0.52], 0.62, '#fff3e899', 18);
  engraver.drawVignette([0.5, 0.52], 0.33, {
    ink,
    paper: '#fde3d6',
    sun: '#e23b36',
  });
  engraver.drawText('20', [0.06, 0.04, 0.34, 0.11], ink, 'Inter');
  words.forEach((line, index) =>
    engraver.drawText(
      line,
      [0.46, 0.055 + index * 0.045, 0.48, 0.024],
      ink,
      'Inter',
    ),
  );
  engraver.fillBox([0, 0.87, 1, 0.13], ink);
  bankNames.forEach((line, index) =>
    engraver.drawText(
      line,
      [0.06, 0.895 + index * 0.045, 0.88, 0.022],
      '#fff3e8',
      'Inter',
    ),
  );
}

const verticalFranc = {
  id: 'vertical-franc',
  sizeMm: [70, 130],
  front(engraver) {
    drawFrancSide(engraver, {
      bankNames: ['SCHWEIZERISCHE NATIONALBANK', 'BANCA NAZIUNALA SVIZRA'],
      words: ['Zwanzig Franken', 'Ventg Francs'],
    });
    engraver.drawBraid([0, 0.79, 1, 0.06], '#fff3e8');
  },
  back(engraver) {
    drawFrancSide(engraver, {
      bankNames: ['BANQUE NATIONALE SUISSE', 'BANCA NAZIONALE SVIZZERA'],
      words: ['Vingt Francs', 'Venti Franchi'],
    });
    engraver.drawText(
      '16K3141592',
      [0.54, 0.18, 0.4, 0.026],
      '#26221e',
      'Mono',
    );
    engraver.drawText(
      '16K3141592',
      [0.06, 0.82, 0.4, 0.026],
      '#26221e',
      'Mono',
    );
  },
};

const MARK_INK = '#5b3d28';
const MARK_PAPER = '#ecdcbc';

function drawMarkFrame(engraver) {
  engraver.fillBox(WHOLE_NOTE, MARK_PAPER, '#e2cba3', MARK_PAPER);
  engraver.drawWaves('#8a5a3030');
  for (const band of [
    [0.025, 0.04, 0.95, 0.07],
    [0.025, 0.89, 0.95, 0.07],
    [0.025, 0.04, 0.041, 0.92],
    [0.934, 0.04, 0.041, 0.92],
  ]) {
    engraver.fillBox(band, MARK_INK);
    engraver.drawBraid(band, MARK_PAPER);
  }
  for (const x of [0.09, 0.91]) {
    engraver.drawMedallion([x, 0.15], 0.125, MARK_PAPER);
    engraver.drawMedallion([x, 0.15], 0.115, MARK_INK);
    engraver.drawText('1000', [x - 0.052, 0.118, 0.104, 0.064], MARK_PAPER);
  }
}

const vintageMark = {
  id: 'vintage-mark',
  sizeMm: [187, 110],
  front(engraver) {
    drawMarkFrame(engraver);
    engraver.drawRosette([0.5, 0.5], 0.37, '#b07a4555', 18);
    for (const [text, y, height] of [
      ['Reichsbanknote', 0.18, 0.065],
      ['Ein Tausend Mark', 0.33, 0.115],
      ['zahlt die Reichsbankhauptkasse in Berlin ohne', 0.52, 0.03],
      ['Legitimationsprüfung dem Einlieferer dieser Banknote', 0.58, 0.03],
      ['Berlin, den 21. April 1910', 0.68, 0.034],
      ['Reichsbankdirektorium', 0.77, 0.04],
    ]) {
      engraver.drawText(text, [0.12, y, 0.76, height], MARK_INK);
    }
    for (const x of [0.18, 0.82]) {
      engraver.drawMedallion([x, 0.755], 0.1, '#ab3a2c', 36);
      engraver.drawRosette([x, 0.755], 0.085, MARK_PAPER);
    }
  },
  back(engraver) {
    drawMarkFrame(engraver);
    for (const x of [0.2, 0.8]) {
      engraver.drawRosette([x, 0.52], 0.19, MARK_INK);
    }
    engraver.drawVignette([0.5, 0.53], 0.26, {
      ink: MARK_INK,
      paper: MARK_PAPER,
    });
    engraver.drawText('Ein Tausend Mark', [0.28, 0.14, 0.44, 0.055], MARK_INK);
    for (const x of [0.1, 0.7]) {
      engraver.drawText('5772156N', [x, 0.79, 0.2, 0.048], '#ab3a2c', 'Mono');
    }
  },
};

export const NOTE_DESIGNS = [starDollar, euro, verticalFranc, vintageMark];

/** A wooden desk with a cup of coffee and no note. */
export function drawDesk(engraver) {
  engraver.fillBox(WHOLE_NOTE, '#8d7256', '#7b6045', '#6f563e');
  engraver.drawWaves('#2b1a0c22');
  for (const [center, radius, color] of [
    [[0.63, 0.47], 0.27, '#00000033'],
    [[0.62, 0.45], 0.27, '#e9e6df'],
    [[0.62, 0.45], 0.18, '#fbfaf6'],
    [[0.62, 0.45], 0.155, '#3b2314'],
  ]) {
    engraver.tracePolarCurve(center, () => radius);
    engraver.fill(color);
  }
}

/** A note in so little light that none of its text can be read. */
export function drawUnlitNote(engraver) {
  engraver.fillBox(WHOLE_NOTE, '#0e0b07');
  engraver.drawVignette([0.58, 0.55], 0.27, {
    ink: '#060403',
    paper: '#100c08',
  });
}

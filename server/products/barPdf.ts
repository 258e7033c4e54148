import {
  BAR_HEIGHT_MM,
  BAR_LENGTH_MM,
  BAR_TAGS,
  listBlackCells,
  TAG_SIZE_MM,
} from '@tailspan/core/markers/barLayout';
import {MM_PER_INCH} from '@tailspan/core/units/quantities';
import {
  grayscale,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  PrintScaling,
  StandardFonts,
} from 'pdf-lib';
import type {Language} from '../http/language.decorator';

const POINTS_PER_MM = 72 / MM_PER_INCH;

// Letter's long side by A4's short side, so that the page fits both without scaling.
const PAGE_WIDTH_MM = 279;
const PAGE_HEIGHT_MM = 210;

const BAR_LEFT_MM = (PAGE_WIDTH_MM - BAR_LENGTH_MM) / 2;
const BAR_TOP_MM = 75;

// The widest serial then stays 6 mm clear of the tags.
const LABEL_FONT_SIZE = 12;

const CHECK_LINES = [
  {topMm: 160, lengthMm: 200, label: '200 mm'},
  {topMm: 178, lengthMm: 8 * MM_PER_INCH, label: '8 in'},
];

const TEXT: Record<Language, {title: string; steps: string[]}> = {
  en: {
    title: 'Tailspan measuring bar',
    steps: [
      '1. Print at 100% (“Actual size”), in landscape, on A4 or Letter paper.',
      '2. Measure one of the lines below with a ruler. If it is off by 1 mm or more, print again without scaling.',
      '3. Cut along the dashed outline and glue the bar to something flat and stiff. Matt tape keeps it dry without glare.',
    ],
  },
  es: {
    title: 'Barra de medición Tailspan',
    steps: [
      '1. Imprime al 100 % («Tamaño real»), en horizontal, en papel A4 o Carta.',
      '2. Mide una de las líneas de abajo con una regla. Si difiere en 1 mm o más, vuelve a imprimir sin ajustar la escala.',
      '3. Recorta por la línea discontinua y pega la barra en algo plano y rígido. La cinta mate la protege sin reflejos.',
    ],
  },
};

/** Converts millimetres from the page's top left corner to PDF points from its bottom left. */
const toPagePoint = (leftMm: number, topMm: number) => ({
  x: leftMm * POINTS_PER_MM,
  y: (PAGE_HEIGHT_MM - topMm) * POINTS_PER_MM,
});

const drawBar = (page: PDFPage, font: PDFFont, serial: string): void => {
  const barFrame = {
    ...toPagePoint(BAR_LEFT_MM, BAR_TOP_MM),
    scale: POINTS_PER_MM,
  };
  page.drawSvgPath(`M0 0H${BAR_LENGTH_MM}V${BAR_HEIGHT_MM}H0Z`, {
    ...barFrame,
    borderColor: grayscale(0.6),
    borderWidth: 0.15,
    borderDashArray: [1.5, 1.5],
  });
  // A single path, because separate squares render with hairlines between them.
  const cellsPath = listBlackCells()
    .map(
      ({leftMm, topMm, sizeMm}) =>
        `M${leftMm} ${topMm}h${sizeMm}v${sizeMm}h${-sizeMm}Z`,
    )
    .join('');
  page.drawSvgPath(cellsPath, {...barFrame, color: grayscale(0)});

  ['Tailspan', serial].forEach((label, gapIndex) => {
    const size = LABEL_FONT_SIZE;
    const gapCentreMm =
      (BAR_TAGS[gapIndex].leftMm +
        TAG_SIZE_MM +
        BAR_TAGS[gapIndex + 1].leftMm) /
      2;
    const centre = toPagePoint(
      BAR_LEFT_MM + gapCentreMm,
      BAR_TOP_MM + BAR_HEIGHT_MM / 2,
    );
    page.drawText(label, {
      x: centre.x - font.widthOfTextAtSize(label, size) / 2,
      y: centre.y - font.heightAtSize(size, {descender: false}) / 2,
      font,
      size,
    });
  });
};

const drawCheckLines = (page: PDFPage): void => {
  for (const {topMm, lengthMm, label} of CHECK_LINES) {
    page.drawSvgPath(`M0 -3V3M0 0H${lengthMm}M${lengthMm} -3V3`, {
      ...toPagePoint(BAR_LEFT_MM, topMm),
      scale: POINTS_PER_MM,
      borderColor: grayscale(0),
      borderWidth: 0.25,
    });
    page.drawText(label, toPagePoint(BAR_LEFT_MM + lengthMm + 4, topMm + 1.5));
  }
};

/** Draws the bar at true size, with lines for checking the print's scale. */
export const createBarPdf = async (
  serial: string,
  language: Language,
): Promise<Uint8Array> => {
  const {title, steps} = TEXT[language];
  const document = await PDFDocument.create();
  document.setTitle(title);
  document.catalog
    .getOrCreateViewerPreferences()
    .setPrintScaling(PrintScaling.None);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  const page = document.addPage([
    PAGE_WIDTH_MM * POINTS_PER_MM,
    PAGE_HEIGHT_MM * POINTS_PER_MM,
  ]);
  page.setFontSize(12);
  page.drawText(title, {
    ...toPagePoint(BAR_LEFT_MM, 28),
    font: boldFont,
    size: 22,
  });
  page.drawText(steps.join('\n'), {
    ...toPagePoint(BAR_LEFT_MM, 42),
    lineHeight: 20,
  });
  drawBar(page, boldFont, serial);
  drawCheckLines(page);
  return document.save();
};

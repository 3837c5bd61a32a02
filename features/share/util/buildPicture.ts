import { describeTideSize } from '~/features/conditions';
import { overlapsForecast, type SiteConditions } from '~/features/forecast';
import {
  buildScene,
  createLayout,
  GUTTER_WIDTH,
  listDataRows,
  type Scene,
  type Shape,
  type TextStyle,
} from '~/features/timeline';
import { formatDay } from '~/lib/format';
import { joinDetails } from '~/lib/text';
import { PALETTES } from '~/lib/theme/palette';
import { toIsoDate, type EpochDay } from '~/lib/time';
import type { PictureOptions, SharePicture } from '../model/picture';
import { createColumn } from './createColumn';
import { describePicture, type PictureSubject } from './describePicture';

/** Always light: the picture is read in someone else's chat app, whatever the sender's theme. */
const palette = PALETTES.light;

const MARGIN = 16;
const MIN_BAND_HEIGHT = 400;

const BRAND_STYLE: TextStyle = { size: 18, weight: 'semibold', color: palette.primary };
const TITLE_STYLE: TextStyle = { size: 32, weight: 'semibold', color: palette.foreground };
const DETAIL_STYLE: TextStyle = { size: 16, weight: 'normal', color: palette['muted-foreground'] };
const DATE_STYLE: TextStyle = { ...TITLE_STYLE, size: 22 };
const FOOTER_STYLE: TextStyle = { ...DETAIL_STYLE, size: 12 };

export interface PictureInput extends PictureSubject {
  conditions: SiteConditions;
  today: EpochDay;
}

function createBandShapes({ shapes, gutterShapes, width, height }: Scene): Shape[] {
  return [...gutterShapes, { kind: 'group', x: GUTTER_WIDTH, y: 0, width, height, shapes }];
}

/** Stacks one band of the timeline for each day, between a title and the credits. */
export function buildPicture(input: PictureInput, options: PictureOptions): SharePicture {
  const { conditions, today, mark, formatter } = input;
  const days = conditions.days.slice(
    options.firstDayIndex,
    options.firstDayIndex + options.dayCount,
  );
  if (!days[0])
    throw new RangeError(`firstDayIndex ${options.firstDayIndex} is outside conditions.days`);
  const text = describePicture(input, conditions.zone, days, options.hidesName);

  const bands = days.map(day => ({
    heading: joinDetails([formatDay(day.day, 'full'), describeTideSize(day)]),
    scene: buildScene({
      conditions: { ...conditions, days: [day] },
      layout: createLayout(
        listDataRows(overlapsForecast([day], today), conditions.hasFlow),
        MIN_BAND_HEIGHT,
      ),
      tideScaleStart: conditions.days[0]?.start,
      formatter,
      palette,
      latitude: mark.lat,
      showsMoon: false,
      highlights: [],
    }),
  }));

  const contentWidth = GUTTER_WIDTH + Math.max(...bands.map(band => band.scene.width));
  const column = createColumn(MARGIN, contentWidth);
  column.addGap(MARGIN);
  column.addText('Youngflood', BRAND_STYLE);
  column.addText(text.title, TITLE_STYLE);
  for (const line of text.headerLines) column.addText(line, DETAIL_STYLE);
  for (const { heading, scene } of bands) {
    column.addGap(MARGIN);
    column.addText(heading, DATE_STYLE);
    column.addBlock(createBandShapes(scene), scene.height);
  }
  column.addGap(MARGIN);
  for (const line of text.footerLines) column.addText(line, FOOTER_STYLE);
  column.addGap(MARGIN);

  const size = { width: contentWidth + 2 * MARGIN, height: column.getHeight() };
  return {
    ...size,
    shapes: [{ kind: 'rect', x: 0, y: 0, ...size, fill: palette.card }, ...column.shapes],
    // Never the mark's name, which a file name would carry further than the picture.
    fileName: `youngflood-${toIsoDate(days[0].day)}.png`,
    description: `${text.title}: ${days.map(day => formatDay(day.day, 'long')).join(', ')}`,
  };
}

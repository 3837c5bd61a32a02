import {
  Skia,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { FONT_FAMILIES } from '~/lib/theme/fontFamilies';
import type { LabelShape, TextShape, TextStyle } from '../../model/shape';

const TABULAR_FIGURES = [{ name: 'tnum', value: 1 }];

/** Wider than any label, so that none wraps. */
const LABEL_LAYOUT_WIDTH = 1000;

interface MeasuredLabel {
  paragraph: SkParagraph;
  width: number;
  height: number;
}

/** Text is laid out as paragraphs, which have tabular figures and fall back to system fonts. */
export function createTextPainter(fonts: SkTypefaceFontProvider) {
  // The same few hundred figures repeat across thousands of labels.
  const labelsByKey = new Map<string, MeasuredLabel>();

  function layOutText(
    text: string,
    style: TextStyle,
    width: number,
    maxLines: number,
  ): SkParagraph {
    const builder = Skia.ParagraphBuilder.Make({ maxLines, ellipsis: '…' }, fonts);
    builder.pushStyle({
      color: Skia.Color(style.color),
      fontFamilies: [FONT_FAMILIES[style.weight]],
      fontSize: style.size,
      fontFeatures: TABULAR_FIGURES,
    });
    builder.addText(text);
    const paragraph = builder.build();
    paragraph.layout(width);
    return paragraph;
  }

  function getLabel({ text, style }: LabelShape): MeasuredLabel {
    const key = `${style.size} ${style.weight} ${style.color} ${text}`;
    let label = labelsByKey.get(key);
    if (!label) {
      const paragraph = layOutText(text, style, LABEL_LAYOUT_WIDTH, 1);
      label = { paragraph, width: paragraph.getLongestLine(), height: paragraph.getHeight() };
      labelsByKey.set(key, label);
    }
    return label;
  }

  function paintLabel(canvas: SkCanvas, shape: LabelShape): void {
    const { paragraph, width, height } = getLabel(shape);
    paragraph.paint(canvas, shape.x - width / 2, shape.y - height / 2);
  }

  function paintText(canvas: SkCanvas, { text, style, x, y, width, maxLines }: TextShape): void {
    const paragraph = layOutText(text, style, width, maxLines);
    paragraph.paint(canvas, x, y);
    paragraph.dispose();
  }

  function dispose(): void {
    for (const { paragraph } of labelsByKey.values()) paragraph.dispose();
    labelsByKey.clear();
  }

  return { paintLabel, paintText, dispose };
}

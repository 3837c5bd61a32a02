export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** A hex colour, with optional alpha digits. */
export type Color = string;

export interface Stroke {
  color: Color;
  width: number;
  /** Alternating lengths of dash and gap. */
  dash?: number[];
}

export interface TextStyle {
  size: number;
  weight: 'normal' | 'semibold';
  color: Color;
}

export interface RectShape extends Box {
  kind: 'rect';
  radius?: number;
  fill?: Color;
  stroke?: Stroke;
}

interface CircleShape extends Point {
  kind: 'circle';
  radius: number;
  fill: Color;
  opacity?: number;
}

/** One line, centred on its point. */
export interface LabelShape extends Point {
  kind: 'label';
  text: string;
  style: TextStyle;
}

/** Left-aligned text that wraps within `width` from its top left corner. */
export interface TextShape extends Point {
  kind: 'text';
  text: string;
  style: TextStyle;
  width: number;
  maxLines: number;
}

/** SVG path data, drawn with its origin at the point. */
export interface SymbolShape extends Point {
  kind: 'symbol';
  path: string;
  fill: Color;
  scale?: number;
  rotationDeg?: number;
}

/** A smooth line along `points`, which run from `x` to `x + width`. */
export interface CurveShape {
  kind: 'curve';
  x: number;
  width: number;
  points: Point[];
  stroke: Stroke;
  /** Fills from the line down to `bottom`, with a vertical gradient that starts at `top`. */
  area?: { top: number; bottom: number; colors: Color[] };
}

/** A horizontal gradient that blends from the stops' `top` colours down to their `bottom` ones. */
export interface GradientShape extends Box {
  kind: 'gradient';
  /** At least two, evenly spaced from the left edge to the right. */
  stops: { top: Color; bottom: Color }[];
}

/** Shapes drawn relative to the box's corner, and clipped to it. */
export interface GroupShape extends Box {
  kind: 'group';
  shapes: Shape[];
}

/** What the layers produce and Skia paints. Lengths are in points, before any zoom. */
export type Shape =
  | RectShape
  | CircleShape
  | LabelShape
  | TextShape
  | SymbolShape
  | CurveShape
  | GradientShape
  | GroupShape;

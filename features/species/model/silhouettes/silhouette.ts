export const SILHOUETTE_WIDTH = 240;
export const SILHOUETTE_HEIGHT = 120;

/** A drawing that faces left. Strings are SVG path data, in painting order. */
export interface Silhouette {
  /** Filled in a tint, behind the body. */
  fins: string;
  body: string;
  /** Filled in a tint, over the body: the pectoral fin and any bars. */
  patches?: string;
  /** Stroked over the body: mouth, gill cover and lateral line. */
  lines: string;
  /** Very short segments, which a wide stroke with round caps turns into dots. */
  spots?: string;
  eyes: [x: number, y: number][];
}

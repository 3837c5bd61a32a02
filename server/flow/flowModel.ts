import type { Curve } from '~/server/harmonics/harmonicSeries';

/** A peak of the stream, or the slack before it. */
export interface FlowPoint {
  time: number;
  speedKn: number;
  isSlack: boolean;
  /** For a slack, the direction of the stream that follows. */
  direction: 'flood' | 'ebb';
}

export interface FlowModel {
  points: FlowPoint[];
  getSpeedKn: Curve;
}

import type { BodyForm } from '../bodyForm';
import { BOTTOM_SILHOUETTES } from './bottom';
import { CARTILAGINOUS_SILHOUETTES } from './cartilaginous';
import { CEPHALOPOD_SILHOUETTES } from './cephalopod';
import { INSHORE_SILHOUETTES } from './inshore';
import { PELAGIC_SILHOUETTES } from './pelagic';
import { REEF_SILHOUETTES } from './reef';
import type { Silhouette } from './silhouette';

export { SILHOUETTE_HEIGHT, SILHOUETTE_WIDTH } from './silhouette';

export const SILHOUETTES: Record<BodyForm, Silhouette> = {
  ...BOTTOM_SILHOUETTES,
  ...CARTILAGINOUS_SILHOUETTES,
  ...CEPHALOPOD_SILHOUETTES,
  ...INSHORE_SILHOUETTES,
  ...PELAGIC_SILHOUETTES,
  ...REEF_SILHOUETTES,
};

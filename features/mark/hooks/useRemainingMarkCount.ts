import { useTierLimits } from '~/features/plus';
import { marksTable } from '../store/marksTable';

/** How many more marks the tier allows: `Infinity` on Plus. */
export function useRemainingMarkCount(): number {
  const markCount = marksTable.useStore(state => state.rows.length);
  return Math.max(0, useTierLimits().maxMarks - markCount);
}

import { showToast } from './toast';

/** Reports a write to storage that failed. Pass it to the write's `catch`. */
export function showSaveError(): void {
  showToast({
    message: 'That wasn’t saved. Check that your phone has free space, then try again.',
  });
}

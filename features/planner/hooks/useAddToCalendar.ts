import { useMutation } from '@tanstack/react-query';
import { showToast } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { createCalendarFile, type CalendarFileOptions } from '../util/createCalendarFile';

/** Opens the share sheet on a match's calendar file. */
export function useAddToCalendar() {
  const { clock, files } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (options: Omit<CalendarFileOptions, 'now'>) =>
      files.shareFile(createCalendarFile({ ...options, now: clock.getNow() })),
    onError: () => showToast({ message: 'The calendar file couldn’t be shared. Try again.' }),
  });
  return { addToCalendar: mutate, isSharing: isPending };
}

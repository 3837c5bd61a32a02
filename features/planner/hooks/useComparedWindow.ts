import { useState } from 'react';
import type { ChoiceGroupProps } from '~/components/ui';
import { useFormatter } from '~/features/settings';
import type { EpochDay } from '~/lib/time';
import { WHOLE_DAY_WINDOW, type WindowDraft } from '../model/fishingWindow';
import { useFishingWindows } from '../store/windowsTable';
import { describeClockRange } from '../util/describeWindow';
import { selectWindowsOnDay } from '../util/listWindowDays';

/** One of the windows on `day`, or the whole day, and the props of the control that picks it. */
export function useComparedWindow(day: EpochDay): [WindowDraft, ChoiceGroupProps<string>] {
  const formatter = useFormatter();
  const [pickedLabel, setPickedLabel] = useState<string | null>(null);
  const windows = selectWindowsOnDay([...useFishingWindows(), WHOLE_DAY_WINDOW], day);
  const getLabel = (draft: WindowDraft) => describeClockRange(draft, formatter);
  const fishingWindow =
    windows.find(draft => getLabel(draft) === pickedLabel) ?? windows[0] ?? WHOLE_DAY_WINDOW;
  // Windows with the same times share a label, and are one choice.
  const choices = [...new Set(windows.map(getLabel))].map(label => ({ value: label, label }));
  return [
    fishingWindow,
    { label: 'Window', choices, value: getLabel(fishingWindow), onChange: setPickedLabel },
  ];
}

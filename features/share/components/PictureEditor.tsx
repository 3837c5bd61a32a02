import Share from 'lucide-react-native/icons/share-2';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Button, Screen, ScreenScroll, showSaveError } from '~/components/ui';
import { editSettings, getSettings, useFormatter } from '~/features/settings';
import type { EpochDay } from '~/lib/time';
import { useSendPicture } from '../hooks/useSendPicture';
import type { PictureOptions } from '../model/picture';
import { buildPicture, type PictureInput } from '../util/buildPicture';
import { fitOptions } from '../util/fitOptions';
import { PictureOptionsCard, type PictureOptionsCardProps } from './PictureOptionsCard';
import { PicturePreview } from './PicturePreview';

export interface PictureEditorProps
  extends Omit<PictureInput, 'formatter'>, Pick<PictureOptionsCardProps, 'onLockedDayCount'> {
  header: ReactNode;
  initialDay: EpochDay;
}

export function PictureEditor({
  header,
  mark,
  replies,
  conditions,
  today,
  initialDay,
  onLockedDayCount,
}: PictureEditorProps) {
  const formatter = useFormatter();
  const { days } = conditions;
  const [draft, setDraft] = useState<PictureOptions>(() => ({
    firstDayIndex: days.findIndex(({ day }) => day === initialDay),
    dayCount: 1,
    hidesName: getSettings().hidesSharedName,
  }));
  const options = fitOptions(draft, days.length);
  const input = useMemo(
    () => ({ mark, replies, conditions, today, formatter }),
    [mark, replies, conditions, today, formatter],
  );
  const previewDraft = useDeferredValue(draft);
  const preview = useMemo(
    () => buildPicture(input, fitOptions(previewDraft, days.length)),
    [input, previewDraft, days.length],
  );
  // Never the preview's picture, which can still show a name that has just been hidden.
  const { sendPicture, isBusy } = useSendPicture(() => buildPicture(input, options));

  function editOptions(changes: Partial<PictureOptions>) {
    setDraft(previous => ({ ...fitOptions(previous, days.length), ...changes }));
    if (changes.hidesName !== undefined) {
      editSettings({ hidesSharedName: changes.hidesName }).catch(showSaveError);
    }
  }

  return (
    <Screen
      header={header}
      footer={<Button icon={Share} label='Share picture' isBusy={isBusy} onPress={sendPicture} />}
    >
      <ScreenScroll>
        <PictureOptionsCard
          days={days}
          options={options}
          onChange={editOptions}
          onLockedDayCount={onLockedDayCount}
        />
        <PicturePreview picture={preview} />
      </ScreenScroll>
    </Screen>
  );
}

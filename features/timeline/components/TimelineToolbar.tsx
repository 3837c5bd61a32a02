import Info from 'lucide-react-native/icons/info';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton, TextColumn } from '~/components/ui';
import type { Replies, SiteConditions } from '~/features/forecast';
import { LegendSheet } from './LegendSheet';
import { MoreDaysButton } from './MoreDaysButton';
import { SourcesButton } from './SourcesButton';
import { TideTableSheet } from './TideTableSheet';

export interface TimelineToolbarProps {
  conditions: SiteConditions;
  replies: Partial<Replies>;
  speciesChip: ReactNode;
  onNowPress: () => void;
  /** Present while the tier locks some days. */
  onUnlockDays?: () => void;
}

export function TimelineToolbar({
  conditions,
  replies,
  speciesChip,
  onNowPress,
  onUnlockDays,
}: TimelineToolbarProps) {
  const [openSheet, setOpenSheet] = useState<'tideTable' | 'legend' | null>(null);
  const tideStation = conditions.curve && replies.tides?.station;

  function closeSheet() {
    setOpenSheet(null);
  }

  function unlockDaysFromSheet() {
    closeSheet();
    onUnlockDays?.();
  }

  return (
    <View className='px-3'>
      <View className='flex-row flex-wrap items-start justify-end gap-1.5'>
        <TextColumn minWidth={160}>{speciesChip}</TextColumn>
        <View className='flex-row gap-1.5'>
          <Button variant='outline' size='compact' label='Now' onPress={onNowPress} />
          {tideStation && (
            <IconButton
              isOutlined
              icon={Table}
              label='Tide table'
              onPress={() => setOpenSheet('tideTable')}
            />
          )}
          <IconButton
            isOutlined
            icon={Info}
            label='Legend'
            onPress={() => setOpenSheet('legend')}
          />
        </View>
      </View>
      <SourcesButton replies={replies} />
      {openSheet === 'tideTable' && tideStation && (
        <TideTableSheet
          conditions={conditions}
          station={tideStation}
          footer={onUnlockDays && <MoreDaysButton onPress={unlockDaysFromSheet} />}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'legend' && <LegendSheet hasFlow={conditions.hasFlow} onClose={closeSheet} />}
    </View>
  );
}

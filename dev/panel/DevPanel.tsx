import { Pressable, ScrollView } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { FieldFrame } from '~/components/form';
import { ChoiceGroup, Text, ThemeScope } from '~/components/ui';
import { ColorSchemeContext } from '~/hooks/useTheme';
import { readUrlParameters } from '../readUrlParameters';
import { ClockControl } from './ClockControl';
import { DEV_CHOICE_NAMES, DEV_CHOICES, useDevSettings, type DevChoiceName } from './devSettings';
import { useIsPanelOpen } from './panelStore';
import { ReminderList } from './ReminderList';

const CHOICE_HINTS: Partial<Record<DevChoiceName, string>> = {
  renewal: 'Whether a trial or Plus renews or lapses when the clock passes its end',
  storeAnswer: 'The store’s next answer to a purchase or restore',
};

function ChoiceControl({ name }: { name: DevChoiceName }) {
  const value = useDevSettings(settings => settings[name]);
  return (
    <FieldFrame label={name} hint={CHOICE_HINTS[name]}>
      <ChoiceGroup
        label={name}
        choices={DEV_CHOICES[name].map(choice => ({ value: choice, label: choice }))}
        value={value}
        onChange={choice => useDevSettings.setState({ [name]: choice })}
      />
    </FieldFrame>
  );
}

/** A bar under the app that steers the stand-ins. `?panel=off` hides it. */
export function DevPanel() {
  const isOpen = useIsPanelOpen();
  const summary = useDevSettings(({ tier, network }) => `${tier} · ${network}`);
  if (readUrlParameters().panel === 'off') return null;
  return (
    <ColorSchemeContext value='dark'>
      <ThemeScope role='complementary' className='max-h-[50%] bg-background'>
        {isOpen && (
          <ScrollView contentContainerClassName='gap-3 p-3'>
            {DEV_CHOICE_NAMES.map(name => (
              <ChoiceControl key={name} name={name} />
            ))}
            <ClockControl />
            <ReminderList />
          </ScrollView>
        )}
        <Pressable
          role='button'
          aria-expanded={isOpen}
          className='items-center bg-muted py-1'
          style={{ marginBottom: initialWindowMetrics?.insets.bottom }}
          onPress={() => useIsPanelOpen.setState(!isOpen)}
        >
          <Text variant='caption'>Dev panel · {summary}</Text>
        </Pressable>
      </ThemeScope>
    </ColorSchemeContext>
  );
}

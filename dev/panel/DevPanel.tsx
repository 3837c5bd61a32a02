import { useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { FieldFrame } from '~/components/form';
import { ChoiceGroup, Text, ThemeScope } from '~/components/ui';
import { ColorSchemeContext } from '~/hooks/useTheme';
import { readUrlParameters } from '../readUrlParameters';
import { ClockControl } from './ClockControl';
import { DEV_CHOICE_NAMES, DEV_CHOICES, useDevSettings, type DevChoiceName } from './devSettings';

function ChoiceControl({ name }: { name: DevChoiceName }) {
  const value = useDevSettings(settings => settings[name]);
  return (
    <FieldFrame label={name}>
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
  const [isOpen, setIsOpen] = useState(false);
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
          </ScrollView>
        )}
        <Pressable
          role='button'
          aria-expanded={isOpen}
          className='items-center bg-muted py-1'
          style={{ marginBottom: initialWindowMetrics?.insets.bottom }}
          onPress={() => setIsOpen(!isOpen)}
        >
          <Text variant='caption'>Dev panel · {summary}</Text>
        </Pressable>
      </ThemeScope>
    </ColorSchemeContext>
  );
}

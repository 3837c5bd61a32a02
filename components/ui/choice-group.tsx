import * as ToggleGroup from '@rn-primitives/toggle-group';
import type { LucideIcon } from 'lucide-react-native';
import { mergeClasses } from '~/lib/mergeClasses';
import { BalancedRow } from './balanced-row';
import { Icon } from './icon';
import { Text } from './text';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  /** Read by screen readers in place of an abbreviated `label`. */
  accessibleName?: string;
  icon?: LucideIcon;
}

interface ChoiceItemProps {
  choice: Choice<string>;
  isSelected: boolean;
  role: 'radio' | 'button';
  isCompact?: boolean;
}

function ChoiceItem({ choice, isSelected, role, isCompact }: ChoiceItemProps) {
  return (
    <ToggleGroup.Item
      value={choice.value}
      role={role}
      aria-label={choice.accessibleName}
      className={mergeClasses(
        'min-h-11 min-w-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-xl border px-3 py-1 active:opacity-70',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        isCompact && 'flex-1 px-0',
      )}
    >
      {choice.icon && (
        <Icon as={choice.icon} size={16} color={isSelected ? 'primary-foreground' : 'foreground'} />
      )}
      <Text variant='label' className={isSelected ? 'shrink text-primary-foreground' : 'shrink'}>
        {choice.label}
      </Text>
    </ToggleGroup.Item>
  );
}

export interface ChoiceGroupProps<Value extends string, Selection = Value> {
  /** The group's accessible name. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Selection;
  onChange: (value: Selection) => void;
}

// Roving focus re-renders every item on each press, so each item is a tab stop of its own.
const GROUP_PROPS = { className: 'flex-row flex-wrap gap-2', rovingFocus: false };

/** Picks exactly one choice. */
export function ChoiceGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  function handleValueChange(nextValue: string | undefined) {
    const choice = choices.find(candidate => candidate.value === nextValue);
    if (choice) onChange(choice.value);
  }

  return (
    <ToggleGroup.Root
      type='single'
      role='radiogroup'
      aria-label={label}
      value={value}
      onValueChange={handleValueChange}
      {...GROUP_PROPS}
    >
      {choices.map(choice => (
        <ChoiceItem
          key={choice.value}
          role='radio'
          choice={choice}
          isSelected={choice.value === value}
        />
      ))}
    </ToggleGroup.Root>
  );
}

const MIN_TOUCH_TARGET_WIDTH = 44;

export type MultiChoiceGroupProps<Value extends string> = ChoiceGroupProps<Value, Value[]> & {
  /** For many choices with short labels, such as weekdays. */
  isCompact?: boolean;
};

/** Picks any number of choices, and reports them in the order of `choices`. */
export function MultiChoiceGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
  isCompact,
}: MultiChoiceGroupProps<Value>) {
  function handleValueChange(nextValues: string[]) {
    onChange(choices.map(choice => choice.value).filter(item => nextValues.includes(item)));
  }

  const items = choices.map(choice => (
    <ChoiceItem
      key={choice.value}
      role='button'
      choice={choice}
      isSelected={value.includes(choice.value)}
      isCompact={isCompact}
    />
  ));

  return (
    <ToggleGroup.Root
      type='multiple'
      aria-label={label}
      value={value}
      onValueChange={handleValueChange}
      {...GROUP_PROPS}
    >
      {isCompact ? (
        <BalancedRow items={items} minItemWidth={MIN_TOUCH_TARGET_WIDTH} gap={2} />
      ) : (
        items
      )}
    </ToggleGroup.Root>
  );
}

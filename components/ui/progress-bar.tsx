import * as Progress from '@rn-primitives/progress';

export interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <Progress.Root
      aria-label={label}
      value={percent}
      className='h-2 overflow-hidden rounded-full bg-border'
    >
      <Progress.Indicator className='h-full bg-primary' style={{ width: `${percent}%` }} />
    </Progress.Root>
  );
}

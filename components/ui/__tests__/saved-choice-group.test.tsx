import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SavedChoiceGroup } from '../saved-choice-group';
import { ToastHost } from '../toast';

const SAVE_DURATION_MS = 1000;

const CHOICES = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

function UnitsSetting({ failsToSave }) {
  const [savedValue, setSavedValue] = useState('metric');

  async function saveValue(value) {
    await new Promise(resolve => setTimeout(resolve, SAVE_DURATION_MS));
    if (failsToSave) throw new Error('Storage is full');
    setSavedValue(value);
  }

  return (
    <>
      <SavedChoiceGroup label='Units' choices={CHOICES} value={savedValue} onSave={saveValue} />
      <ToastHost />
    </>
  );
}

async function chooseImperial({ failsToSave }) {
  render(<UnitsSetting failsToSave={failsToSave} />);
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Imperial' })));
}

function finishSave() {
  return act(() => jest.advanceTimersByTimeAsync(2 * SAVE_DURATION_MS));
}

function getCheckedChoice() {
  return screen.getByRole('radio', { checked: true });
}

beforeEach(() => jest.useFakeTimers());

afterEach(finishSave);

it('shows a choice before it is saved', async () => {
  await chooseImperial({ failsToSave: false });
  expect(getCheckedChoice()).toHaveTextContent('Imperial');
});

it('keeps a choice that was saved', async () => {
  await chooseImperial({ failsToSave: false });
  await finishSave();
  expect(getCheckedChoice()).toHaveTextContent('Imperial');
});

it('returns to the saved value after a failed save', async () => {
  await chooseImperial({ failsToSave: true });
  await finishSave();
  expect(getCheckedChoice()).toHaveTextContent('Metric');
});

it('reports a failed save', async () => {
  await chooseImperial({ failsToSave: true });
  await finishSave();
  expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
});

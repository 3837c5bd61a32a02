import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ActionPressable } from '../action-pressable';

const onPress = jest.fn();

function pressButton() {
  return act(async () => fireEvent.press(screen.getByRole('button')));
}

function renderFrames() {
  return act(() => jest.runAllTimersAsync());
}

function listClasses() {
  return screen.getByRole('button').props.className.split(' ');
}

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  render(<ActionPressable role='button' onPress={onPress} />);
});

afterEach(renderFrames);

it('renders its pending style before it calls onPress', async () => {
  await pressButton();
  expect(listClasses()).toContain('opacity-70');
  expect(onPress).not.toHaveBeenCalled();
});

it('drops its pending style after onPress', async () => {
  await pressButton();
  await renderFrames();
  expect(listClasses()).not.toContain('opacity-70');
});

it('does not wait for a promise that onPress returns', async () => {
  onPress.mockReturnValueOnce(new Promise(() => {}));
  await pressButton();
  await renderFrames();
  expect(listClasses()).not.toContain('opacity-70');
});

it('ignores a press while another is pending', async () => {
  await pressButton();
  await pressButton();
  await renderFrames();
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('ignores a second press that arrives before a render', async () => {
  await act(async () => {
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));
  });
  await renderFrames();
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a press after the last has finished', async () => {
  await pressButton();
  await renderFrames();
  await pressButton();
  await renderFrames();
  expect(onPress).toHaveBeenCalledTimes(2);
});

import { render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { Sheet } from '../sheet';
import { SheetHost } from '../sheet-host';
import { Text } from '../text';

function ScreenWithSheet({ title, onClose = () => {} }) {
  return (
    <SheetHost>
      <Text>Screen</Text>
      {title && (
        <Sheet key={title} title={title} onClose={onClose}>
          <Text>Content</Text>
        </Sheet>
      )}
    </SheetHost>
  );
}

function isScreenHiddenFromTalkBack() {
  let node = screen.getByText('Screen', { includeHiddenElements: true });
  while (node && node.props.importantForAccessibility !== 'no-hide-descendants') node = node.parent;
  return node !== null;
}

afterEach(() => jest.restoreAllMocks());

it('leaves touches to the scroll view inside it', () => {
  render(<ScreenWithSheet title='First' />);
  expect(screen.getByLabelText('First').props.onStartShouldSetResponder).toBeUndefined();
});

it('dismisses the keyboard as it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<ScreenWithSheet title='First' />);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('takes over the back button from the sheet that it replaces', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const closeSecond = jest.fn();
  render(<ScreenWithSheet title='First' />);
  screen.rerender(<ScreenWithSheet title='Second' onClose={closeSecond} />);

  const [, handleBackPress] = addBackListener.mock.lastCall;
  handleBackPress();
  expect(closeSecond).toHaveBeenCalledTimes(1);
});

it('hides the screen from TalkBack only while it is open', () => {
  render(<ScreenWithSheet title='First' />);
  expect(isScreenHiddenFromTalkBack()).toBe(true);
  screen.rerender(<ScreenWithSheet />);
  expect(isScreenHiddenFromTalkBack()).toBe(false);
});

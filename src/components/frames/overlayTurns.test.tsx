import { act, renderHook } from '@testing-library/react-native';
import { InnerOverlays, useOverlayTurn } from './overlayTurns';

jest.useFakeTimers();

function open(wrapper) {
  const calls = { onClose: jest.fn(), onHidden: jest.fn() };
  const { result, rerender, unmount } = renderHook(
    visible => useOverlayTurn({ visible, ...calls }),
    { initialProps: true, wrapper },
  );
  return {
    ...calls,
    unmount,
    isShown: () => result.current.hasCome,
    setVisible: rerender,
    slideOut: () => act(() => result.current.end()),
  };
}

const settle = () => act(() => jest.runOnlyPendingTimers());

test('a second overlay closes the first, and shows only once that has gone', () => {
  const first = open();
  const second = open();
  expect(first.onClose).toHaveBeenCalledTimes(1);

  first.setVisible(false);
  first.slideOut();
  expect(second.isShown()).toBe(false);

  settle();
  expect(first.onHidden).toHaveBeenCalledTimes(1);
  expect(second.isShown()).toBe(true);
});

test('one that is already leaving is not closed again', () => {
  const first = open();
  first.setVisible(false);
  expect(open().isShown()).toBe(false);
  expect(first.onClose).not.toHaveBeenCalled();
});

test('one that goes with its screen, or gives up waiting, holds nobody up', () => {
  const [first, second, third] = [open(), open(), open()];
  second.setVisible(false);
  settle();
  expect(second.onHidden).toHaveBeenCalledTimes(1);
  expect(third.isShown()).toBe(false);
  first.unmount();
  expect(third.isShown()).toBe(true);
});

test('one that is reopened as it leaves comes back', () => {
  const sheet = open();
  sheet.setVisible(false);
  sheet.slideOut();
  sheet.setVisible(true);
  settle();
  expect(sheet.isShown()).toBe(true);
});

test('a dialog inside a sheet opens over it', () => {
  const sheet = open();
  expect(open(InnerOverlays).isShown()).toBe(true);
  expect(sheet.onClose).not.toHaveBeenCalled();
});

import { act, render, screen } from '@testing-library/react-native';
import { DefaultToastSlot } from '../../../src/components/overlays/ToastSlot';
import { showToast } from '../../../src/stores/overlays';

const shown = () =>
  screen.queryAllByText(/^[A-Z]/).map(text => text.props.children);
const wait = (time: number) => act(() => jest.advanceTimersByTime(time));

beforeEach(() => {
  jest.useFakeTimers();
  render(<DefaultToastSlot />);
});
afterEach(() => jest.useRealTimers());

test('a success never replaces a refusal, and each goes in its own time', () => {
  act(() => showToast('Not delivered', 'bad'));
  act(() => showToast('Sent for approval'));
  act(() => showToast('Published'));
  expect(shown()).toEqual(['Not delivered', 'Published']);
  wait(5000);
  expect(shown()).toEqual(['Not delivered']);
  wait(3500);
  expect(shown()).toEqual([]);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/AppNavigator';

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function show(app) {
  render(<App core={app.core} />);
  await wait();
  return app;
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await wait();
}

export async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await wait();
}

/** Something that the phone does. */
export async function happen(event) {
  await act(async () => {
    event();
  });
  await wait();
}

export const pressBack = () =>
  happen(() => navigationRef.canGoBack() && navigationRef.goBack());

export const hostViews = root =>
  root.findAll(node => typeof node.type === 'string');

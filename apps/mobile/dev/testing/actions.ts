import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { PICKER_LABELS } from '../standIns/TypedDatePicker';

type Name = string | RegExp;

// What a user does, each waiting until its control is on screen. Controls are found as a screen
// reader finds them, so a missing role or label fails the test.

export async function press(name: Name): Promise<void> {
  fireEvent.press(await findButton(name));
}

function findButton(name: Name): ReturnType<typeof screen.findByRole> {
  return screen.findByRole(/^(button|tab|link)$/, { name, disabled: false });
}

export async function choose(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function tick(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole(/^(checkbox|switch)$/, { name }));
}

export async function type(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function select(label: string, option: Name): Promise<void> {
  await press(new RegExp(`^${label}, `));
  await choose(option);
}

export async function pickDate(label: string, date: string): Promise<void> {
  await press(new RegExp(`^${label}, `));
  await type(PICKER_LABELS.date, date);
}

/** For a time that has not been picked yet. */
export async function pickTime(label: string, time: string): Promise<void> {
  await press(`${label}, Choose`);
  await type(PICKER_LABELS.time, time);
}

let touchedAtMs = 0;

/** The event of a finger on the screen, by default long after the one before. */
export function touchAt(pageX: number, pageY: number, { afterMs = 60_000 } = {}): object {
  touchedAtMs += afterMs;
  return { timeStamp: touchedAtMs, nativeEvent: { pageX, pageY } };
}

/** The second tap lands on the control that has taken the first one's place. */
export async function doubleTap(first: Name, second: Name): Promise<void> {
  fireEvent.press(await findButton(first), touchAt(200, 700));
  fireEvent.press(await findButton(second), touchAt(210, 690, { afterMs: 400 }));
}

/** The header's back button is the phone's own, and reports that the top screen was dismissed. */
export function goBack(): void {
  const top = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  act(() => top.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
}

export function pullToRefresh(): void {
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

/** Waits for the text to appear, takes the step, and resolves to null once the text has left. */
export async function gone(text: Name, { after: step }: { after: () => unknown }): Promise<null> {
  await screen.findByText(text);
  await step();
  return waitFor(() => {
    if (screen.queryByText(text)) throw new Error(`"${text}" is still on screen`);
    return null;
  });
}

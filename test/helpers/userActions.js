import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

// A query can depend on another one's render: launch, profile, screen, then a panel or a sheet.
const MAX_DEPENDENT_QUERY_COUNT = 5;

/** Lets pending promises, queries and the renders that follow them finish. */
export async function flushUpdates() {
  for (let queryIndex = 0; queryIndex < MAX_DEPENDENT_QUERY_COUNT; queryIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function pressControl(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Opens the DateField labelled `label` and picks a local date and time: '2027-06-30T00:00'. */
export async function pickDate(label, localDateTime) {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent.changeText(screen.getByLabelText(label), localDateTime);
  await flushUpdates();
}

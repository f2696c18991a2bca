import { fireEvent, screen } from '@testing-library/react-native';

// Each action first waits for its control to appear.

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

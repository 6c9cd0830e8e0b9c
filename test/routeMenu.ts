import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from './renderApp';

export async function chooseMenuItem(name: string) {
  await pressControl('Route menu');
  await pressControl(name);
}

/** Waits until the editor screen has closed. */
export async function expectRouteMap() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull());
  expect(await screen.findByRole('button', { name: 'Route menu' })).toBeOnTheScreen();
}

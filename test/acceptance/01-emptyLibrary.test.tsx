import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

it('shows "No routes yet" and the Import button on a fresh install', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'No routes yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

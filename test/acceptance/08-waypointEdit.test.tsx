import { screen } from '@testing-library/react-native';
import { readSample } from '../fixtures/readSample';
import { fillField, pressControl, renderRoute } from '../renderApp';

describe('acceptance check 8: waypoint edit', () => {
  beforeEach(async () => {
    await renderRoute(readSample('zirbenweg-planned.gpx'));
    await pressControl('Boscheben');
    await pressControl('Edit');
    await fillField('Name', '');
    await pressControl('Save');
  });

  it('blocks an empty name', async () => {
    expect(await screen.findByText('Name is required')).toBeOnTheScreen();
  });

  it('then saves "Hut" and updates the pin label', async () => {
    await fillField('Name', 'Hut');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Hut' })).toHaveTextContent(/Hut/);
    expect(screen.queryByText('Boscheben')).toBeNull();
  });
});

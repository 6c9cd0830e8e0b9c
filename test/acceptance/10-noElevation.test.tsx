import { screen, userEvent } from '@testing-library/react-native';
import { readSample } from '../fixtures/readSample';
import { pressControl, renderRoute } from '../renderApp';

describe('acceptance check 10: no elevation', () => {
  beforeEach(() => renderRoute(readSample('innsbruck-old-town.kml'), 'old-town.kml'));

  it.each(['Elevation', 'Slope'])('disables the %s toggle', name => {
    expect(screen.getByRole('switch', { name })).toBeDisabled();
  });

  it('explains a disabled toggle when it is pressed', async () => {
    await userEvent.press(screen.getByRole('switch', { name: 'Slope' }));
    expect(await screen.findByText(/needs elevation data/)).toBeOnTheScreen();
  });

  it('says so in place of the profile', async () => {
    await pressControl('Show the elevation profile');
    expect(await screen.findByText('This route has no elevation data')).toBeOnTheScreen();
  });
});

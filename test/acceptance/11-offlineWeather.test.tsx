import { screen } from '@testing-library/react-native';
import { createTestAdapters } from '../createTestAdapters';
import { HILL_RUN_GPX, toggleWeather } from '../planActions';
import { expectFigure, renderRoute } from '../renderApp';
import { chooseMenuItem } from '../routeMenu';

describe('acceptance check 11: offline weather', () => {
  beforeEach(async () => {
    const adapters = await createTestAdapters();
    adapters.connectivity.setConnected(false);
    await renderRoute(HILL_RUN_GPX, 'route.gpx', adapters);
    await toggleWeather();
  });

  it('says that weather is unavailable in airplane mode with no cache', async () => {
    expect(await screen.findByText('Weather unavailable offline')).toBeOnTheScreen();
  });

  it('still edits the route', async () => {
    await screen.findByText('Weather unavailable offline');
    await chooseMenuItem('Reverse');
    await expectFigure('Loss', '200 m');
  });
});

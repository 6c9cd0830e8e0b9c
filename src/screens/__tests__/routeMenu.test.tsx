import { act, fireEvent, screen } from '@testing-library/react-native';
import { failNextTransaction } from '../../../test/failNextTransaction';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import {
  expectFigure,
  fillField,
  pressControl,
  renderRoute,
  restartApp,
} from '../../../test/renderApp';
import { chooseMenuItem } from '../../../test/routeMenu';
import { loadRouteDetail, loadRoutes } from '../../services/loadRoutes';
import { getOriginalPath } from '../../services/storage/paths';

const CLIMB_POINTS = buildNorthboundPoints([100, 130, 160], 1000);
const CLIMB = buildGpxFixture({ name: 'Climb', tracks: [CLIMB_POINTS] });

async function renameRoute(name: string) {
  await pressControl('Rename Climb');
  await fillField('Route name', name);
  await pressControl('Save');
}

async function restoreOriginal() {
  await chooseMenuItem('Restore original');
  await pressControl('Restore');
}

describe('entries', () => {
  it.each(['Split', 'Move start', 'Restore original'])(
    'omits %s for an unedited line of two points',
    async name => {
      await renderRoute(buildGpxFixture({ tracks: [CLIMB_POINTS.slice(0, 2)] }));
      await pressControl('Route menu');

      expect(await screen.findByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name })).toBeNull();
    },
  );

  it('disables Reverse and Trim with a hint for a route with only waypoints', async () => {
    await renderRoute(buildGpxFixture({ waypoints: [{ ...offsetCoordinate(0), name: 'Hut' }] }));
    await pressControl('Route menu');

    expect(await screen.findByText('This route has no line to reverse or trim.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reverse' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Trim' })).toBeDisabled();
  });
});

describe('rename', () => {
  it('keeps the new name after a restart', async () => {
    const { adapters } = await renderRoute(CLIMB);
    await renameRoute(`<a> & "Jo's" climb`);
    await screen.findByText('Route renamed');
    await restartApp(adapters);

    expect(await screen.findByText(`<a> & "Jo's" climb`)).toBeOnTheScreen();
  });

  it('keeps the typed name for another attempt after a failed write', async () => {
    const { adapters } = await renderRoute(CLIMB);
    failNextTransaction(adapters);
    await renameRoute('Summit');
    await screen.findByText(/^Could not save/);
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Rename Summit' })).toBeOnTheScreen();
  });
});

describe('reverse', () => {
  it('stores the earlier points again on Undo', async () => {
    const { adapters, detail } = await renderRoute(CLIMB);
    await chooseMenuItem('Reverse');
    await pressControl('Undo');
    await screen.findByText('Change undone');

    expect((await loadRouteDetail(adapters, detail.route.id))?.segments).toEqual(detail.segments);
  });

  it('shows an error and leaves the route as it was when the write fails', async () => {
    const { adapters, detail } = await renderRoute(CLIMB);
    failNextTransaction(adapters);
    await chooseMenuItem('Reverse');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(await loadRouteDetail(adapters, detail.route.id)).toEqual(detail);
  });

  it('applies once on a double tap', async () => {
    const { adapters } = await renderRoute(CLIMB);
    await pressControl('Route menu');
    const row = await screen.findByRole('button', { name: 'Reverse' });
    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await screen.findByText('Route reversed');

    expect(await loadRoutes(adapters)).toMatchObject([{ editVersion: 1, stats: { lossM: 60 } }]);
  });
});

describe('restore original', () => {
  it('brings back the name and the line of the imported file', async () => {
    await renderRoute(CLIMB);
    await renameRoute('Descent');
    await chooseMenuItem('Reverse');
    await expectFigure('Gain', '0 m');
    await restoreOriginal();

    await expectFigure('Gain', '60 m');
    expect(screen.getByRole('button', { name: 'Rename Climb' })).toBeOnTheScreen();
  });

  it('says so and keeps the edits when the stored file is unreadable', async () => {
    const { adapters, detail } = await renderRoute(CLIMB);
    await adapters.fileSystem.remove(getOriginalPath(adapters.fileSystem, detail.route));
    await chooseMenuItem('Reverse');
    await restoreOriginal();

    expect(await screen.findByText(/^The original file could not be read/)).toBeOnTheScreen();
    await expectFigure('Loss', '60 m');
  });
});

describe('duplicate', () => {
  it('opens the copy from the snackbar', async () => {
    await renderRoute(CLIMB);
    await chooseMenuItem('Duplicate');
    await pressControl('Open');

    expect(await screen.findByRole('button', { name: 'Rename Climb (copy)' })).toBeOnTheScreen();
  });

  it('shortens a 100-character name so that the copy is marked', async () => {
    const name = 'a'.repeat(100);
    const { adapters } = await renderRoute(buildGpxFixture({ name, tracks: [CLIMB_POINTS] }));
    await chooseMenuItem('Duplicate');
    await screen.findByText('Copy saved to your Library');

    const names = (await loadRoutes(adapters)).map(route => route.name);
    expect(names.sort()).toEqual([`${'a'.repeat(93)} (copy)`, name]);
  });
});

describe('delete', () => {
  it('returns to the Library without the route after confirmation', async () => {
    await renderRoute(CLIMB);
    await chooseMenuItem('Delete');
    await screen.findByRole('button', { name: 'Cancel' });
    await pressControl('Delete');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('keeps the route on Cancel', async () => {
    const { adapters } = await renderRoute(CLIMB);
    await chooseMenuItem('Delete');
    await pressControl('Cancel');

    expect(await loadRoutes(adapters)).toHaveLength(1);
  });
});

import { screen } from '@testing-library/react-native';
import { failNextTransaction } from '../../../test/failNextTransaction';
import { dragMapMarker, longPressMap, pressMap } from '../../../test/FakeMapView';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints } from '../../../test/fixtures/buildSegments';
import {
  expectFigure,
  fillField,
  pressBackButton,
  pressControl,
  renderRoute,
} from '../../../test/renderApp';
import { chooseMenuItem, expectEditorClosed } from '../../../test/routeMenu';
import { selectWaypoints } from '../../database/waypointRepository';

const SPRING = { lat: 47.00123456, lon: 11.00765432, ele: 1234, name: 'Spring' };

let app: Awaited<ReturnType<typeof renderRoute>>;

beforeEach(async () => {
  const waypoints = [{ ...SPRING, desc: 'Last water', sym: 'Custom 7' }];
  app = await renderRoute(
    buildGpxFixture({ tracks: [buildNorthboundPoints([100, 200], 1000)], waypoints }),
  );
});

async function openEditor() {
  await pressControl('Spring');
  await pressControl('Edit');
}

function loadWaypoints() {
  return selectWaypoints(app.adapters.database, app.detail.route.id);
}

async function saveWaypoint() {
  await pressControl('Save');
  await expectEditorClosed();
}

it("shows a pressed pin's details", async () => {
  await pressControl('Spring');
  expect(await screen.findByText('Last water')).toBeOnTheScreen();
  await expectFigure('Coordinates', '47.00123, 11.00765');
  await expectFigure('Elevation', '1,234 m');
});

it('changes only the edited field', async () => {
  await openEditor();
  await fillField('Description', 'Dry in August');
  await saveWaypoint();
  expect(await loadWaypoints()).toMatchObject([
    { ...SPRING, symbol: 'Custom 7', description: 'Dry in August' },
  ]);
});

it('saves the chosen symbol under its Garmin name', async () => {
  await openEditor();
  await pressControl('Summit', 'radio');
  await saveWaypoint();
  expect(await loadWaypoints()).toMatchObject([{ symbol: 'Summit' }]);
});

it('keeps an unknown symbol when its option is chosen again', async () => {
  await openEditor();
  await pressControl('Summit', 'radio');
  await pressControl('Pin', 'radio');
  await saveWaypoint();
  expect(await loadWaypoints()).toMatchObject([{ symbol: 'Custom 7' }]);
});

it('accepts a typed coordinate with a minus sign and a decimal comma', async () => {
  await openEditor();
  await fillField('Latitude', '-33,5');
  await saveWaypoint();
  expect(await loadWaypoints()).toMatchObject([{ lat: -33.5, lon: SPRING.lon }]);
});

it.each([
  ['Latitude', '90.1', 'Enter a number from −90 to 90'],
  ['Longitude', '', 'Enter a number from −180 to 180'],
])('blocks saving when %s is "%s"', async (label, text, expectedError) => {
  await openEditor();
  await fillField(label, text);
  await pressControl('Save');
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('saves the position of a dragged pin', async () => {
  await openEditor();
  await dragMapMarker('edited-waypoint', { lat: 47.5, lon: 11.25 });
  await saveWaypoint();
  expect(await loadWaypoints()).toMatchObject([{ lat: 47.5, lon: 11.25 }]);
});

it('moves the pin to a tap on the map', async () => {
  await openEditor();
  await pressMap({ lat: 47.5, lon: 11.25 });
  await saveWaypoint();
  expect(await loadWaypoints()).toMatchObject([{ lat: 47.5, lon: 11.25 }]);
});

it('adds a waypoint where the map is long-pressed', async () => {
  await longPressMap({ lat: 47.25, lon: 11.5 });
  await fillField('Name', 'Bench');
  await saveWaypoint();
  expect(await loadWaypoints()).toMatchObject([SPRING, { name: 'Bench', lat: 47.25, lon: 11.5 }]);
});

it('adds a waypoint half-way up the line from the route menu', async () => {
  await chooseMenuItem('Add waypoint');
  await fillField('Name', 'Bench');
  await saveWaypoint();
  expect(await loadWaypoints()).toMatchObject([
    SPRING,
    { name: 'Bench', ele: expect.closeTo(150, 0) },
  ]);
});

describe('a confirmed deletion', () => {
  beforeEach(async () => {
    await openEditor();
    await pressControl('Delete');
    await screen.findByText('Delete this waypoint?');
    await pressControl('Delete');
    await expectEditorClosed();
  });

  it('removes the waypoint', async () => {
    expect(await loadWaypoints()).toEqual([]);
  });

  it('can be undone', async () => {
    await pressControl('Undo');
    await screen.findByText('Change undone');
    expect(await loadWaypoints()).toEqual(app.detail.waypoints);
  });
});

it('closes without asking when nothing has changed', async () => {
  await openEditor();
  await pressControl('Cancel');
  await expectEditorClosed();
});

describe('with unsaved changes', () => {
  beforeEach(async () => {
    await openEditor();
    await fillField('Name', 'Well');
  });

  it("asks before Android's back button leaves", async () => {
    await pressBackButton();
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it("closes the dialog first on Android's back button", async () => {
    await pressControl('Cancel');
    await screen.findByText('Discard changes?');
    await pressBackButton();
    expect(await screen.findByDisplayValue('Well')).toBeOnTheScreen();
  });

  it('stores nothing after Discard', async () => {
    await pressControl('Cancel');
    await pressControl('Discard');
    await expectEditorClosed();
    expect(await loadWaypoints()).toEqual(app.detail.waypoints);
  });

  it('keeps the typed text after a failed write', async () => {
    failNextTransaction(app.adapters);
    await pressControl('Save');
    await screen.findByText(/Could not save/);
    expect(screen.getByDisplayValue('Well')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { readSample } from '../../../test/fixtures/readSample';
import { readSharedFile } from '../../../test/readSharedFile';
import { expectFigure, fillField, pressControl, restartApp } from '../../../test/renderApp';
import {
  expandRouteSheet,
  expectGroupRows,
  RELAY_TRACKS,
  renderSegmentGroups,
} from '../../../test/renderSegmentGroups';
import { loadRoutes } from '../../services/loadRoutes';

const TWO_GROUP_GPX = buildGpxFixture({ name: 'Relay', tracks: RELAY_TRACKS.slice(0, 2) });

async function chooseAction(groupName: string, actionName: string) {
  await pressControl(`Options for ${groupName}`);
  await pressControl(actionName);
}

async function excludeGroup(groupName: string) {
  await pressControl(`Options for ${groupName}`);
  await pressControl(/^Include in totals/, 'switch');
  await screen.findByText('Stage left out of the totals');
  await pressControl('Close');
}

async function submitName(groupName: string, newName: string) {
  await chooseAction(groupName, 'Rename');
  await fillField('Stage name', newName);
  await pressControl('Save');
}

async function deleteGroup(groupName: string) {
  await chooseAction(groupName, 'Delete stage');
  await pressControl('Delete');
  await screen.findByText('Stage deleted');
}

/** Reads GPX with a library, independently of the app's parser. */
function parseFeatures(text: string) {
  const { features } = gpx(new DOMParser().parseFromString(text, 'text/xml'));
  return features.map(({ properties, geometry }) => ({ name: properties.name, geometry }));
}

describe('renaming a stage', () => {
  it('keeps the name after a restart', async () => {
    const { adapters } = await renderSegmentGroups();
    await submitName('Stage 2', 'The climb');
    await screen.findByText('Stage renamed');

    await restartApp(adapters);
    await pressControl(/^Relay/);
    await expandRouteSheet();
    await expectGroupRows(['Stage 1, Distance', 'Stage 2, The climb,', 'Stage 3, Distance']);
  });

  it('keeps the dialog open when the write fails', async () => {
    const { adapters } = await renderSegmentGroups();
    jest.spyOn(adapters.database, 'transaction').mockRejectedValueOnce(new Error('disk full'));
    await submitName('Stage 2', 'The climb');
    await screen.findByText(/^Could not save/);

    await pressControl('Save');
    await expectGroupRows(['Stage 1', 'Stage 2, The climb,', 'Stage 3']);
  });
});

describe('including a stage in the totals', () => {
  it('subtracts an excluded stage from the figures of the route', async () => {
    await renderSegmentGroups();
    await excludeGroup('Stage 2');
    await expectFigure('Distance', '7.00 km');
    await expectFigure('Gain', '50 m');
  });

  it('still shows the figures of an excluded stage', async () => {
    await renderSegmentGroups();
    await excludeGroup('Stage 2');
    await expectGroupRows([
      'Stage 1',
      'Distance: 3.00 km, Gain: 150 m, Estimated time: 25 min, Not in totals',
      'Stage 3',
    ]);
  });

  it('adds the stage back', async () => {
    await renderSegmentGroups();
    await excludeGroup('Stage 2');
    await pressControl('Options for Stage 2');
    await pressControl(/^Include in totals/, 'switch');
    await pressControl('Close');
    await expectFigure('Distance', '10.0 km');
  });

  it('cannot exclude the only included stage', async () => {
    await renderSegmentGroups(TWO_GROUP_GPX);
    await excludeGroup('Stage 1');
    await pressControl('Options for Stage 2');
    expect(
      await screen.findByRole('switch', { name: /At least one stage must count/ }),
    ).toBeDisabled();
  });
});

describe('exporting a stage', () => {
  it('writes day 3 of the hut tour alone, with the huts at its ends', async () => {
    const hutTour = readSample('karwendel-hut-tour.gpx');
    const { adapters } = await renderSegmentGroups(hutTour);
    await chooseAction('Day 3: To Pfeishütte', 'Export stage');
    await pressControl('Export');

    const { text } = await readSharedFile(adapters);
    const expectedNames = ['Day 3: To Pfeishütte', 'Solsteinhaus', 'Pfeishütte'];
    const expectedFeatures = parseFeatures(hutTour.toString()).filter(({ name }) =>
      expectedNames.includes(name),
    );
    expect(expectedFeatures).toHaveLength(3);
    expect(parseFeatures(text)).toEqual(expectedFeatures);
  });

  it('names the file of an unnamed stage after the route', async () => {
    const { adapters } = await renderSegmentGroups();
    await chooseAction('Stage 2', 'Export stage');
    await pressControl('Export');
    expect((await readSharedFile(adapters)).name).toBe('Stage 2 of Relay.gpx');
  });
});

describe('saving a stage as a new route', () => {
  it('adds a route and leaves the source as it is', async () => {
    await renderSegmentGroups();
    await chooseAction('Stage 2', 'Save as new route');
    await screen.findByText('Stage saved as a new route');
    await pressControl('Back');

    expect(
      await screen.findByRole('button', { name: /^Stage 2 of Relay, 3.00\skm/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Relay, 10.0\skm/ })).toBeOnTheScreen();
  });

  it('opens the new route from the snackbar', async () => {
    await renderSegmentGroups();
    await chooseAction('Stage 2', 'Save as new route');
    await pressControl('Open');
    await expectFigure('Distance', '3.00 km');
  });

  it('counts an excluded stage in its new route', async () => {
    await renderSegmentGroups();
    await excludeGroup('Stage 2');
    await chooseAction('Stage 2', 'Save as new route');
    await pressControl('Open');
    await expectFigure('Distance', '3.00 km');
  });

  it('reports a failed write and adds no route', async () => {
    const { adapters } = await renderSegmentGroups();
    jest.spyOn(adapters.fileSystem, 'moveFile').mockRejectedValueOnce(new Error('disk full'));
    await chooseAction('Stage 2', 'Save as new route');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(await loadRoutes(adapters)).toHaveLength(1);
  });
});

describe('deleting a stage', () => {
  it('renumbers the remaining stages', async () => {
    await renderSegmentGroups();
    await deleteGroup('Stage 2');
    await expectGroupRows(['Stage 1, Distance: 2.00 km', 'Stage 2, Distance: 5.00 km']);
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { adapters } = await renderSegmentGroups();
    await chooseAction('Stage 2', 'Delete stage');
    await pressControl('Cancel');

    await expectGroupRows(['Stage 1', 'Stage 2', 'Stage 3']);
    expect(await loadRoutes(adapters)).toMatchObject([{ editVersion: 0 }]);
  });

  it('can be undone', async () => {
    await renderSegmentGroups();
    await deleteGroup('Stage 2');
    await pressControl('Undo');
    await expectGroupRows(['2.00 km', '3.00 km', '5.00 km']);
  });

  it('removes the list when one stage remains', async () => {
    await renderSegmentGroups(TWO_GROUP_GPX);
    await deleteGroup('Stage 1');

    await expectFigure('Distance', '3.00 km');
    expect(screen.queryByRole('heading', { name: 'Stages' })).toBeNull();
  });

  it('counts the excluded stage once the only included one is deleted', async () => {
    await renderSegmentGroups(TWO_GROUP_GPX);
    await excludeGroup('Stage 1');
    await deleteGroup('Stage 2');
    await expectFigure('Distance', '2.00 km');
  });
});

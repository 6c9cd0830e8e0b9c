import { screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import { getMapFeatures } from '../FakeMapView';
import { pickFiles } from '../libraryActions';
import { renderApp } from '../renderApp';

const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
  <Placemark><LineString><coordinates>11,47 11.1,47.1 11.2,47.2</coordinates></LineString></Placemark>
  <Placemark><name>Bridge</name><Point><coordinates>11.03,47.03</coordinates></Point></Placemark>
  <Placemark><name>Chapel</name><Point><coordinates>11.1,47.1</coordinates></Point></Placemark>
  <Placemark><name>Lake</name><Point><coordinates>11.17,47.17</coordinates></Point></Placemark>
</Document></kml>`;

it('shows one track and three pins for a KMZ with a LineString and three placemarks', async () => {
  const archive = await new JSZip().file('doc.kml', KML).generateAsync({ type: 'uint8array' });

  await pickFiles(await renderApp(), { 'tour.kmz': archive });

  for (const name of ['Bridge', 'Chapel', 'Lake']) {
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  }
  await waitFor(() => {
    expect(getMapFeatures('route-line')).toMatchObject([{ properties: { kind: 'track' } }]);
    expect(getMapFeatures('waypoints')).toHaveLength(3);
  });
});

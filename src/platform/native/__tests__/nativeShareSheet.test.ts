import Share from 'react-native-share';
import { nativeShareSheet } from '../nativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const file = { path: '/cache/Kühtai #1.kml', name: 'Kühtai #1.kml', mimeType: 'text/xml' };

it('shares a percent-encoded file URL with its type', async () => {
  await nativeShareSheet.shareFile(file);
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/K%C3%BChtai%20%231.kml', type: 'text/xml' }),
  );
});

it('tells the library that a dismissal is not a failure', async () => {
  await nativeShareSheet.shareFile(file);
  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});

it.each([true, false])('resolves with the success value %s of the library', async success => {
  jest.mocked(Share.open).mockResolvedValueOnce({ success, message: '' });
  expect(await nativeShareSheet.shareFile(file)).toBe(success);
});

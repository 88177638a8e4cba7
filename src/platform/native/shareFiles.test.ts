import {exists, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {shareFiles} from './shareFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {name: 'toys.csv', content: 'Title\r\nMüsli'};

describe('shareFiles', () => {
  beforeEach(() => {
    jest.mocked(Share.open).mockResolvedValue({success: true, message: ''});
  });

  it('writes the file to the caches directory as UTF-8', async () => {
    await shareFiles([FILE]);

    expect(writeFile).toHaveBeenCalledWith(
      '/caches/exports/toys.csv',
      'Title\r\nMüsli',
      'utf8',
    );
  });

  it('shares every file by its encoded URL', async () => {
    await shareFiles([FILE, {...FILE, name: 'café #2.csv'}]);

    expect(Share.open).toHaveBeenCalledWith({
      urls: [
        'file:///caches/exports/toys.csv',
        'file:///caches/exports/caf%C3%A9%20%232.csv',
      ],
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('deletes the previous export', async () => {
    jest.mocked(exists).mockResolvedValueOnce(true);

    await shareFiles([FILE]);

    expect(unlink).toHaveBeenCalledWith('/caches/exports');
  });

  it('reports a completed share', async () => {
    await expect(shareFiles([FILE])).resolves.toBe('shared');
  });

  it('trusts a reported dismissal only on iOS', async () => {
    jest
      .mocked(Share.open)
      .mockResolvedValue({success: false, dismissedAction: true, message: ''});

    await expect(shareFiles([FILE])).resolves.toBe(
      Platform.select({ios: 'dismissed', android: 'unknown'}),
    );
  });
});

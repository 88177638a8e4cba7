import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import type {CsvFile, ShareResult} from '../platform';

// Android shares files only from the caches directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/**
 * Removes the files of the last export. It runs at the next export or sign-out,
 * because a receiving app can read a file after the share sheet closes.
 */
export async function removeSharedFiles() {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

async function writeExportFile({name, content}: CsvFile) {
  await writeFile(`${EXPORT_DIRECTORY}/${name}`, content, 'utf8');
  return `file://${EXPORT_DIRECTORY}/${encodeURIComponent(name)}`;
}

export async function shareFiles(files: CsvFile[]): Promise<ShareResult> {
  await removeSharedFiles();
  await mkdir(EXPORT_DIRECTORY);
  const {success} = await Share.open({
    urls: await Promise.all(files.map(writeExportFile)),
    type: 'text/csv',
    failOnCancel: false,
  });
  if (success) {
    return 'shared';
  }
  // On Android a share to Gmail and many other apps is reported as dismissed.
  return Platform.OS === 'android' ? 'unknown' : 'dismissed';
}

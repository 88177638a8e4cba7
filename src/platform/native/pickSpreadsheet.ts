import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import type {PickedDocument} from '../platform';

const TSV_TYPE =
  Platform.OS === 'ios'
    ? 'public.tab-separated-values-text'
    : 'text/tab-separated-values';

// `types.csv` is an array on Android, where a CSV mailed from Windows can also
// carry the XLS type.
const SPREADSHEET_TYPES = [
  types.csv,
  TSV_TYPE,
  types.plainText,
  types.xls,
  types.xlsx,
].flat();

export async function pickSpreadsheet(): Promise<PickedDocument | null> {
  try {
    const [file] = await pick({type: SPREADSHEET_TYPES});
    const filePart = {
      uri: file.uri,
      name: file.name ?? 'Price sheet',
      // Android's networking module rejects a file part with no type.
      type: file.type ?? 'application/octet-stream',
    };
    return {
      name: filePart.name,
      sizeBytes: file.size,
      appendTo: (formData, fieldName) => formData.append(fieldName, filePart),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

import {
  type DocumentPickerResponse,
  errorCodes,
  pick,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {pickSpreadsheet} from './pickSpreadsheet';

jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('@react-native-documents/picker'),
  pick: jest.fn(),
}));

const PICKED_FILE: DocumentPickerResponse = {
  uri: 'content://downloads/7',
  name: 'prices.csv',
  type: 'text/csv',
  nativeType: 'text/csv',
  size: 2048,
  error: null,
  isVirtual: false,
  convertibleToMimeTypes: null,
  hasRequestedType: true,
};

async function getFilePart(file: DocumentPickerResponse) {
  jest.mocked(pick).mockResolvedValue([file]);
  const formData = new FormData();
  const document = await pickSpreadsheet();
  document?.appendTo(formData, 'file');
  return formData.getAll('file')[0];
}

describe('pickSpreadsheet', () => {
  beforeAll(() => {
    // Node's FormData has no file parts that refer to a URI.
    Object.assign(globalThis, {
      FormData: jest.requireActual('react-native/Libraries/Network/FormData')
        .default,
    });
  });

  it("returns the file's name and size", async () => {
    jest.mocked(pick).mockResolvedValue([PICKED_FILE]);

    await expect(pickSpreadsheet()).resolves.toMatchObject({
      name: 'prices.csv',
      sizeBytes: 2048,
    });
  });

  it("offers the platform's CSV, TSV and XLSX types", async () => {
    jest.mocked(pick).mockResolvedValue([PICKED_FILE]);
    const expectedTypes = Platform.select({
      ios: [
        'public.comma-separated-values-text',
        'public.tab-separated-values-text',
        'org.openxmlformats.spreadsheetml.sheet',
      ],
      default: [
        'text/csv',
        'text/tab-separated-values',
        'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      ],
    });

    await pickSpreadsheet();

    expect(pick).toHaveBeenCalledWith({
      type: expect.arrayContaining(expectedTypes),
    });
  });

  it('appends the file to a form by its URI', async () => {
    await expect(getFilePart(PICKED_FILE)).resolves.toEqual({
      uri: 'content://downloads/7',
      name: 'prices.csv',
      type: 'text/csv',
    });
  });

  it('gives a generic type to a file that has none', async () => {
    await expect(
      getFilePart({...PICKED_FILE, type: null}),
    ).resolves.toMatchObject({type: 'application/octet-stream'});
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue({code: errorCodes.OPERATION_CANCELED});

    await expect(pickSpreadsheet()).resolves.toBeNull();
  });

  it('rejects on any other error', async () => {
    const error = {code: errorCodes.UNABLE_TO_OPEN_FILE_TYPE};
    jest.mocked(pick).mockRejectedValue(error);

    await expect(pickSpreadsheet()).rejects.toBe(error);
  });
});

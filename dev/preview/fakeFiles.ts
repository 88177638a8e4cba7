import type {
  CsvFile,
  PickedDocument,
  ShareResult,
} from '../../src/platform/platform';

export async function downloadFiles(files: CsvFile[]): Promise<ShareResult> {
  for (const {name, content} of files) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([content], {type: 'text/csv'}));
    link.click();
    URL.revokeObjectURL(link.href);
  }
  return 'shared';
}

export async function pickSpreadsheet(): Promise<PickedDocument | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,.tsv,.txt,.xls,.xlsx';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    sizeBytes: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

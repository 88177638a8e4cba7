import type {ExportEmail} from '../types/api';
import type {ApiClient} from './api/apiClient';

const EMAIL_TIMEOUT_MS = 60_000;

export async function emailExport(
  apiClient: ApiClient,
  email: ExportEmail,
): Promise<void> {
  await apiClient.post('/exports/email', {
    body: email,
    timeoutMs: EMAIL_TIMEOUT_MS,
  });
}

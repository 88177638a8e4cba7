import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import {keychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const ENTRY = {
  service: 'com.aisleworth.session',
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

describe('keychain', () => {
  it('returns the stored secret', async () => {
    jest
      .mocked(getGenericPassword)
      .mockResolvedValue({...ENTRY, username: 'session', password: 'tokens'});

    await expect(keychain.getSecret()).resolves.toBe('tokens');
  });

  it('returns null when no secret is stored', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);

    await expect(keychain.getSecret()).resolves.toBeNull();
  });

  it('stores the secret for this device only', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(ENTRY);

    await keychain.setSecret('tokens');

    expect(setGenericPassword).toHaveBeenCalledWith('session', 'tokens', {
      service: 'com.aisleworth.session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('rejects when the write fails', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);

    await expect(keychain.setSecret('tokens')).rejects.toThrow(
      'Keychain write failed',
    );
  });

  it('removes the entry that it stores', async () => {
    await keychain.removeSecret();

    expect(resetGenericPassword).toHaveBeenCalledWith({
      service: 'com.aisleworth.session',
    });
  });
});

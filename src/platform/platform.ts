import type {ComponentType} from 'react';

export type Symbology = 'ean-8' | 'ean-13' | 'upc-a' | 'upc-e' | 'itf-14';

export interface BarcodeRead {
  value: string;
  symbology: Symbology;
}

export type CameraPermission = 'not_requested' | 'granted' | 'denied';

export interface CameraState {
  permission: CameraPermission;
  hasDevice: boolean;
  hasTorch: boolean;
  requestPermission: () => Promise<void>;
}

/** A rectangle in the coordinates of the camera's preview. */
export interface ScanArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface BarcodeCameraProps {
  isActive: boolean;
  isTorchOn: boolean;
  scanArea: ScanArea;
  /** Called for every frame with the barcodes, at least one, that are in `scanArea`. */
  onBarcodesRead: (reads: BarcodeRead[]) => void;
  onError: (error: Error) => void;
}

export interface DatePickerProps {
  /** Only the local calendar day of `value` is meaningful. */
  value: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: Date) => void;
  /** Called when the user has finished, with or without a change. */
  onClose: () => void;
}

export interface Keychain {
  getSecret: () => Promise<string | null>;
  setSecret: (secret: string) => Promise<void>;
  removeSecret: () => Promise<void>;
}

export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** Atomic for up to 999 entries. A larger write can fail partway. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

export interface AuthBrowser {
  redirectUri: string;
  /** Resolves to the redirect's query parameters, or null if the user cancels. */
  open: (url: string) => Promise<Record<string, string> | null>;
}

export interface CsvFile {
  name: string;
  content: string;
}

export type ShareResult = 'shared' | 'dismissed' | 'unknown';

export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  /** Adds the document to `formData` as the file part `fieldName`. */
  appendTo: (formData: FormData, fieldName: string) => void;
}

export type HapticType = 'light' | 'heavy' | 'success' | 'warning' | 'error';

export type SoundName = 'buy' | 'check' | 'skip' | 'unsellable' | 'unlisted';

export interface CrashReporter {
  reportError: (error: unknown) => void;
  recordNavigation: (routeName: string) => void;
}

/** Everything that only a phone provides. The entry point passes it to `<App>`. */
export interface Platform {
  useCameraState: () => CameraState;
  /** Fills its parent with the camera preview. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  /** Open while mounted: a dialog on Android, an inline calendar on iOS. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Prevents the screen from locking while mounted. */
  KeepAwake: ComponentType;
  keychain: Keychain;
  storage: KeyValueStorage;
  authBrowser: AuthBrowser;
  crashReporter: CrashReporter;
  /**
   * Reports the current network state and each change, and returns the
   * unsubscribe function. An unknown state is reported as connected.
   */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => () => void;
  /** Reports each URL that opens the app, and returns the unsubscribe function. */
  subscribeToDeepLinks: (listener: (url: string) => void) => () => void;
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  shareFiles: (files: CsvFile[]) => Promise<ShareResult>;
  removeSharedFiles: () => Promise<void>;
  /** Picks a CSV, TSV, XLS or XLSX file. Resolves to null if the user cancels. */
  pickSpreadsheet: () => Promise<PickedDocument | null>;
  triggerHaptic: (type: HapticType) => void;
  playSound: (name: SoundName) => void;
}

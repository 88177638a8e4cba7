/**
 * Refocuses the barcode field after Enter, as `submitBehavior="submit"` keeps it
 * focused on a phone. react-native-web ignores that prop and blurs the field.
 */
export function keepBarcodeFocus({key, target}: KeyboardEvent): void {
  if (
    key === 'Enter' &&
    target instanceof HTMLInputElement &&
    target.ariaLabel === 'Barcode'
  ) {
    target.addEventListener(
      'blur',
      () => queueMicrotask(() => target.focus()),
      {once: true},
    );
  }
}

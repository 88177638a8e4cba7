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
    const refocus = () => queueMicrotask(() => target.focus());
    target.addEventListener('blur', refocus);
    // Each Enter blurs the field in a timer, and the nested timer runs after that one.
    setTimeout(() =>
      setTimeout(() => target.removeEventListener('blur', refocus)),
    );
  }
}

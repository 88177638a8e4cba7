// Phone keyboards differ in the apostrophe that they insert.
const APOSTROPHE_PATTERN = /[‘’‛ʼ`´′＇]/g;

/**
 * Returns the key that identifies a supplier. Names that differ only in case,
 * spaces or the kind of apostrophe have the same key.
 */
export function getSupplierKey(supplier: string): string {
  return supplier
    .normalize()
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(/\s/g, '')
    .toLowerCase();
}

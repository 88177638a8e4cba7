/** Lowercases `text` and removes its accents. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns true if every word of `query` occurs in one of `fields`. */
export function matchesQuery(
  query: string,
  fields: (string | null)[],
): boolean {
  const searchableText = normalizeText(fields.join(' '));
  return normalizeText(query)
    .split(/\s+/)
    .every(word => searchableText.includes(word));
}

/** Joins the parts that are present, for example "3 items · Today". */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

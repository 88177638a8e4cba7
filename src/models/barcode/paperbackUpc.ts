/** The UPC company prefixes of North American mass-market paperback publishers. */
const PUBLISHER_PREFIXES = `
  014794 018926 027778 037145 042799 043144 044903 045863 046594 047132
  051487 051488 060771 065373 070992 070993 070999 071001 071009 071125
  071136 071149 071152 071162 071268 071831 071842 072742 076714 076783
  076814 078021 078073 079808 090129 099455 099769`
  .trim()
  .split(/\s+/);

const MAX_COVER_PRICE_CENTS = 1999;

/**
 * Returns whether `gtin` is a price-point UPC. Its item number is the cover price
 * in cents, so all of the publisher's paperbacks at that price share it.
 */
export function isSharedPaperbackUpc(gtin: string): boolean {
  const itemNumber = Number(gtin.slice(8, 13));
  return (
    itemNumber <= MAX_COVER_PRICE_CENTS &&
    PUBLISHER_PREFIXES.some(prefix => gtin.startsWith(`00${prefix}`))
  );
}

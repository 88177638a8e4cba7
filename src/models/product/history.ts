/** An average over fewer days than this is not shown or compared. */
export const MIN_HISTORY_DAYS = 7;

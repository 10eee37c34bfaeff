/** The deep link that a tap on the watch-face complication sends. */
export const COMPLICATION_LINK = 'porthole://complication';

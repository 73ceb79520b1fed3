const MAX_CSV_MEGABYTE_COUNT = 10;

export const MAX_CSV_BYTE_COUNT = MAX_CSV_MEGABYTE_COUNT * 1024 * 1024;

export const CSV_TOO_LARGE_MESSAGE = `A CSV file can be at most ${MAX_CSV_MEGABYTE_COUNT} MB. Export a shorter period and try again.`;

export const NOT_UTF8_MESSAGE =
  "Keeprate can't read this kind of file. Open it in your spreadsheet app, save it as CSV UTF-8 and try again.";

/** Content is centred at this width on a wider window. `tw` knows it as `max-w-content`. */
export const MAX_CONTENT_WIDTH = 640;

/** The gutters plus the padding and border of one card. */
export const CARD_INSET_WIDTH = 66;

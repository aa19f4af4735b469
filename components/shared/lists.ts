/** How far FlashList draws beyond the viewport: its default on phones, which it doubles in a browser. */
export const LIST_DRAW_DISTANCE = 250;

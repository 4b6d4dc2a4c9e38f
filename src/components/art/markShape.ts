/** The one drawing of the mark; scripts/drawIcons.ts makes every icon from it. */
export const markShape = {
  side: 64,
  strokeWidth: 3.8,
  path: 'M17.75 5V26A14.25 14.25 0 0 0 46.25 26V5M27.25 5V29M36.75 5V29M32 40.5V60M11 23L53 11.5',
};

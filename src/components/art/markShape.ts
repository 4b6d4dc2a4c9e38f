/** The one drawing of the mark; scripts/drawIcons.ts makes every icon from it. */
export const markShape = {
  side: 64,
  strokeWidth: 4,
  path: 'M18.5 5V26A13.5 13.5 0 0 0 45.5 26V5M27.5 5V38M36.5 5V38M32 40V59M11.5 23.5L52.5 11.5',
};

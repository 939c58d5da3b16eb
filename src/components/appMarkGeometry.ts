/** The app's mark as SVG data, shared by the screens, the PDF and the icon files. */
export const APP_MARK = {
  width: 180,
  height: 108,
  arcStrokeWidth: 25,
  arcs: [
    { path: 'M 14 92 A 76 76 0 0 1 25.5 51.7', color: 'coral' },
    { path: 'M 48.6 28.3 A 76 76 0 0 1 112.2 19.3', color: 'blue' },
    { path: 'M 140.9 35.5 A 76 76 0 0 1 166 92', color: 'green' },
  ],
  needle: { path: 'M 90 89 L 107 55', strokeWidth: 8 },
  pivot: { cx: 90, cy: 89, r: 11.5 },
} as const;

/** Returns the app's mark as a square SVG: a workout's speed profile standing on a treadmill belt. */
export function buildBrandMarkSvg({ size, barColor, beltColor }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <g fill="${barColor}">
      <rect x="8" y="48" width="15" height="20" rx="4" opacity="0.5"/>
      <rect x="26" y="24" width="15" height="44" rx="4"/>
      <rect x="44" y="53" width="12" height="15" rx="4" opacity="0.5"/>
      <rect x="59" y="10" width="15" height="58" rx="4"/>
      <rect x="77" y="48" width="15" height="20" rx="4" opacity="0.5"/>
    </g>
    <path fill="${beltColor}" fill-rule="evenodd" d="M7 72h86a7 7 0 0 1 0 14H7a7 7 0 0 1 0-14Z
      M7 76a3 3 0 0 0 0 6a3 3 0 0 0 0-6Z M93 76a3 3 0 0 0 0 6a3 3 0 0 0 0-6Z"/>
  </svg>`;
}

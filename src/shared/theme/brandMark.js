/** Returns the app's mark as a square SVG: a workout's speed profile standing on a treadmill belt. */
export function buildBrandMarkSvg({ size, barColor, beltColor }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <g fill="${barColor}">
      <rect x="6" y="58" width="11" height="10" rx="3.5" opacity="0.5"/>
      <rect x="19.5" y="42" width="15" height="26" rx="4"/>
      <rect x="37" y="55" width="9.5" height="13" rx="3.5" opacity="0.5"/>
      <rect x="49" y="26" width="15" height="42" rx="4"/>
      <rect x="66.5" y="52" width="9.5" height="16" rx="3.5" opacity="0.5"/>
      <rect x="78.5" y="10" width="15.5" height="58" rx="4"/>
    </g>
    <path fill="${beltColor}" fill-rule="evenodd" d="M7 72h86a7 7 0 0 1 0 14H7a7 7 0 0 1 0-14Z
      M7 76a3 3 0 0 0 0 6a3 3 0 0 0 0-6Z M93 76a3 3 0 0 0 0 6a3 3 0 0 0 0-6Z"/>
  </svg>`;
}

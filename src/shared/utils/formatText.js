const NO_BREAK_SPACE = '\u00A0';

/** Keeps each number in `text` on the same line as its unit, and '6 × 400 m' whole. */
export function preventBreaksAfterNumbers(text) {
  return text.replace(/([\d×]) /g, `$1${NO_BREAK_SPACE}`);
}

/** Joins the non-empty `parts` as '6.0 km · 37 min'. */
export function joinWithDots(parts) {
  return preventBreaksAfterNumbers(parts.filter(Boolean).join(' · '));
}

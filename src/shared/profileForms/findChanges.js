/**
 * Returns the entries of editedValues that differ from initialValues. An edit form parses both and
 * saves only these, because its prefilled text is rounded: 70 kg shows as 154.3 lb, or 69.99 kg.
 */
export function findChanges(initialValues, editedValues) {
  return Object.fromEntries(
    Object.entries(editedValues).filter(([name, value]) => value !== initialValues[name]),
  );
}

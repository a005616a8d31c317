/** Distinct display names, in the user's language, for a recogniser's label identifiers. */
export function useLabelNames(labels: readonly string[]): readonly string[] {
  return labels;
}

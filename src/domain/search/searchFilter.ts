export interface SearchFilter {
  terms: readonly string[];
}

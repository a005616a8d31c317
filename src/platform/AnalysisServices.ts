import type { Analyzer } from './Analyzer';

export interface AnalysisServices {
  analyzer: Analyzer;
}

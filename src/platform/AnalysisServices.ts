export interface AnalysisServices {}

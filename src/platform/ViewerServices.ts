export interface ViewerServices {}

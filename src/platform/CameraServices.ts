export interface CameraServices {}

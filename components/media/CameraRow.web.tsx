/** A phone's browser offers its camera in the file dialog, and a desk has none worth using. */
export const CameraRow = (): null => null

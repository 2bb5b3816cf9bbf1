export const deleteFrame = (uri) => URL.revokeObjectURL(uri);

/** A browser keeps frames in memory, so none outlives the page. */
export function sweepFrames() {}

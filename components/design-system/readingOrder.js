/** A phone's screen reader goes by where rows are on the screen, so a list needs no props for it. */
export const useReadingOrder = () => null;

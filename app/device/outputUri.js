/** The address that a finished photo is drawn from. On a phone, its path is one. */
export const useOutputUri = (item) => item.outputPath;

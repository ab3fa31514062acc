/** The address that a finished file is drawn from. On a phone, its path is one. */
export const useOutputUri = (path) => path;

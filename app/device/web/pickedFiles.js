/** The browser's File for each picked photo's URI, until the job is through with it. */
export const pickedFiles = new Map();

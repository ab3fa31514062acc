export const KB = 1024;
export const MB = 1024 * KB;

const withThousands = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ",");

export const countOf = (count, noun) => `${withThousands(count)} ${noun}${count === 1 ? "" : "s"}`;

export const formatKilobytes = (bytes) => `${(bytes / KB).toFixed(1)} KB`;

export const formatDimensions = (width, height) => `${width} × ${height} px`;

// Up to three digits, so that a year in a preset's name is not counted on from.
const ENDING = /(?: \(([1-9]\d{0,2})\))?\.jpg$/;

/**
 * `wanted`, or that name with a counter such as " (2)" if it `isTaken`. A counter that it already
 * has counts on. Asks about few names, since a whole batch can share one once its times are dropped.
 */
export function freeName(wanted, isTaken) {
  if (!isTaken(wanted)) return wanted;
  const numbered = (counter) => wanted.replace(ENDING, ` (${counter}).jpg`);

  let taken = Number(ENDING.exec(wanted)[1] ?? 1);
  let free = taken + 1;
  while (isTaken(numbered(free))) [taken, free] = [free, free * 2];
  while (free - taken > 1) {
    const middle = Math.floor((taken + free) / 2);
    if (isTaken(numbered(middle))) taken = middle;
    else free = middle;
  }
  return numbered(free);
}

// Apple's and Android's shared storage do not tell case or Unicode forms apart.
const comparable = (name) => name.normalize("NFC").toLowerCase();

/** Returns a function that hands out each name once, adding " (2)", " (3)", … when it is taken. */
export function nameClaimer(existingNames) {
  const taken = new Set(existingNames.map(comparable));
  return (name) => {
    let free = name;
    for (let copy = 2; taken.has(comparable(free)); copy += 1) {
      free = name.replace(/\.jpg$/, ` (${copy}).jpg`);
    }
    taken.add(comparable(free));
    return free;
  };
}

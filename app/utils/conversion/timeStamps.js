// A stamp is a date with a time of day next to it, or the milliseconds since 1970. They are told by
// their shape, in any language. The more a time looks like a price or an order number, the more
// must speak for it.

const oneOf = (...patterns) => `(?:${patterns.join("|")})`;

// Of any script. \p{L} is exact, but this many of it take half a second to compile without a JIT.
const LETTER = "[A-Za-z\\xc0-\\u1fff\\u3040-\\ud7ff]";
const WORD = `${LETTER}(?:\\.?${LETTER}){0,11}(?:\\(s\\))?(?!${LETTER})`;
const GAP = "[-_.,/ ]{0,3}";
const WORDS = `${GAP}(?:${WORD}${GAP}){1,3}`;
// Between the numbers of a date: marks, or the name of a unit, as in East Asia and Vietnam.
const BREAK = `(?=\\D)${GAP}(?:(?:[\\u1100-\\u11ff\\u3040-\\ud7ff]{1,3}|th${LETTER}{1,4}) ?)?`;

const MARKS = ["-", "_", "\\. ?", "/", ":"];
const withOneMark = (parts, marks = MARKS) => oneOf(...marks.map((mark) => parts.join(mark)));

const YEAR = "(?:1[349]|2[05])\\d\\d"; // Also in the Persian, Islamic and Thai calendars.
const MM = "(?:0[1-9]|1[0-2])";
const DD = "(?:0[1-9]|[12]\\d|3[01])";
const HH = "(?:[01]\\d|2[0-3])";
const SIXTY = "[0-5]\\d";
const MONTH = oneOf(MM, "[1-9]");
const DAY = oneOf(DD, "[1-9]");
const HOUR = oneOf(HH, "\\d");
const HOUR_OF_TWELVE = "(?:0?[1-9]|1[0-2])";

const YEAR_FIRST_DATE = oneOf(
  `${YEAR}${BREAK}${MONTH}${BREAK}${DAY}[日일]?`, // 2026-03-31, 2026年3月31日
  `${YEAR}${MM}${DD}`, // 20260331
);
// In "Scan 1 2026-03-31", the year starts a date and does not end one.
const LAST_YEAR = `${YEAR}(?!\\d|${withOneMark(["", MM, DD])}(?![-_.:]?\\d))`;
const numericDate = (year) =>
  oneOf(withOneMark([DAY, MONTH, year]), withOneMark([MONTH, DAY, year]));
const OTHER_DATE = oneOf(
  `${oneOf(DAY + BREAK + MONTH, MONTH + BREAK + DAY)}${BREAK}${LAST_YEAR}`, // 31.03.2026
  `${DAY}${WORDS}${LAST_YEAR}`, // 31. März 2026, 31 de mar. de 2026
  `${numericDate("\\d\\d")}(?!\\d)`, // 31.03.26
  `${withOneMark(["\\d{1,4}", MONTH, DAY])}(?!\\d)`, // 26-03-31, and the years of an era
  `${oneOf(DD + MM, MM + DD)}${YEAR}`, // 31032026
  `[0-3]\\d${MM}${DD}(?=[-_])`, // 260331_
);
// Any word may be a month's name, so these also fit "Invoice 12, 2026" and "2026 order 12".
const DOUBTFUL_DATE = oneOf(
  `${WORD}${GAP}${DAY}(?:st|nd|rd|th)?(?=\\D)${GAP}${LAST_YEAR}`, // Mar 31, 2026
  `${YEAR}${WORDS}${DAY}`, // 2026. márc. 31
  `${DAY}-${WORD}-\\d\\d`, // 31-Mar-26
);

const FRACTION = "(?:[-_.,]\\d{3})?";
const ZONE = `(?:Z(?![a-z])| ?(?:UTC|GMT))?(?:\\+${HH}[-_.:]?${SIXTY})?`;
// Another word may follow at once, as in "PMByGPSMapCamera", but "AMEX" is not the morning.
const AM_OR_PM =
  `[_ ]?${oneOf("[AaPp]\\.? ?[Mm]", "[πμ]\\.?μ", "[صم]")}\\.?` +
  oneOf(`(?!${LETTER})`, "(?=[A-Z][a-z])");
const SECONDS_WITH_UNIT = ` ?${SIXTY}(?: ?[s秒초](?:\\d{3})?(?![a-z]))?`;

const CERTAIN_TIME = oneOf(
  `${HOUR_OF_TWELVE}(?:[-_.: ]?${SIXTY}){1,2}${FRACTION}${AM_OR_PM}`, // 2.22 PM, 22233PM
  `${withOneMark([HOUR, SIXTY, SIXTY], [...MARKS, " "])}${FRACTION}${ZONE}`, // 14.22.33
  `${HOUR} ?[h時时点시] ?${SIXTY}(?: ?(?:min|[m分분])(?:${SECONDS_WITH_UNIT})?)?`, // 14h22m33s
  `${HOUR}:${SIXTY}`, // 14:22
);
// After a word other than "at", these are more likely an order number, pages or a price.
const LIKELY_TIME = oneOf(
  `(?!${YEAR}${MM}${DD}(?!\\d))${HH}${SIXTY}${SIXTY}(?:\\d{1,6}|${FRACTION})${ZONE}`, // 142233, but no date
  `${HH}[-_]${SIXTY}`, // 14-22
  `(?<=T)${HH}${SIXTY}${ZONE}`, // T1422
  `${HH}\\.${SIXTY}(?=(?:[-_ ]+[(#]?\\d\\d?\\)?)?$)`, // 14.22, if at most a counter follows
);
const PRICE_OR_TIME = `${HOUR}\\.${SIXTY}`;

// Only these doubtful times need a language: its "at" or "afternoon".
const AT_WORDS =
  "at|um|om|à|às|alle|a las?|a la\\(s\\)|kl|klo|kello|o|в|о|[上下]午|午[前後]|오전|오후";
const AT = `${GAP}${oneOf(AT_WORDS, AT_WORDS.normalize("NFD"))}${GAP}`;
const ANY_LINK = `(?!\\d)${oneOf(GAP, WORDS)}`;

const THEN_CERTAIN_TIME = oneOf(
  ANY_LINK + CERTAIN_TIME,
  ` ?\\(${CERTAIN_TIME}\\)`,
  AT + oneOf(LIKELY_TIME, PRICE_OR_TIME),
);

// The surest come first, so that no other takes a part of them.
const STAMPS = [
  YEAR_FIRST_DATE + THEN_CERTAIN_TIME,
  oneOf(OTHER_DATE, DOUBTFUL_DATE) + THEN_CERTAIN_TIME,
  CERTAIN_TIME + ANY_LINK + oneOf(YEAR_FIRST_DATE, OTHER_DATE, DOUBTFUL_DATE),
  YEAR_FIRST_DATE + oneOf(GAP, "T") + LIKELY_TIME,
  OTHER_DATE + GAP + LIKELY_TIME,
  "1[3-9]\\d{11}", // The milliseconds of 2011 to 2033
].map((pattern) => new RegExp(`(?<!\\d)${pattern}(?!\\d)`, "g"));

// Either date of "01.03.26 - 15.03.26" also reads as a time.
const DATE_RANGE = new RegExp(
  `^(?=\\d+\\D\\d+\\D(?:20)?(\\d\\d)\\D)${numericDate("(?:20)?\\1")}` +
    `(?!${AT}\\d)${oneOf(" - ", WORDS)}${numericDate("(?:20)?\\1")}$`,
);

// As in "1-Mar-26 2:22".
const FEWEST_DIGITS = 6;

const isDigit = (code) => /\p{Nd}/u.test(String.fromCharCode(code));

// Unicode lists each script's digits in a row, from 0 to 9.
function digitValue(digit) {
  let zero = digit.charCodeAt(0);
  while (isDigit(zero - 1)) zero -= 1;
  return (digit.charCodeAt(0) - zero) % 10;
}

/** The name with plain digits, spaces and marks, each character in its place. */
const plainly = (name) =>
  name.replace(/[^ -~]/g, (character) => {
    if (/\p{Nd}/u.test(character)) return digitValue(character);
    if (/[\s\p{Cf}]/u.test(character)) return " ";
    if (/\p{Pd}/u.test(character)) return "-";
    if (/[،，、]/.test(character)) return ",";
    return /[：꞉∶]/.test(character) ? ":" : character;
  });

/** Where the stamps in a name are, in order, as `{ start, end }`. */
export function findStamps(name) {
  const found = [];
  let unread = plainly(name);
  // The patterns take long to compile, and most names have too few digits for any of them.
  if (unread.replace(/\D/g, "").length < FEWEST_DIGITS) return found;
  for (const pattern of STAMPS) {
    unread = unread.replace(pattern, (text, start) => {
      if (!DATE_RANGE.test(text)) found.push({ start, end: start + text.length });
      return "|".repeat(text.length);
    });
  }
  return found.sort((a, b) => a.start - b.start);
}

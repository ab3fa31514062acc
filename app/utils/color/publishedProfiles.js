import CRC32 from "crc-32";

// Profiles that millions of files share byte for byte, so they say nothing about one of them.
// [length, CRC-32]
const PUBLISHED = [
  [3144, 0x182ea552], // sRGB IEC61966-2.1 (HP, 1998)
  [3144, 0xf29e526d], // The same, with the relative colorimetric intent
  [3048, 0x3b8772b9], // sRGB IEC61966-2-1 black scaled (ICC, 2009)
  [3024, 0x991713d0], // sRGB2014 (ICC)
  [596, 0xc4a2a85c], // sRGB IEC61966-2.1 (Google, 2016)
  [524, 0xd4938c39], // c2, a compact sRGB (Facebook, 2012)
  [480, 0xadc0d063], // sRGB (libvips)
  [548, 0x606480c9], // Display P3 (Apple, 2015)
  [548, 0x9e31bf9f], // Display P3 (Apple, 2017)
  [536, 0xf034a213], // Display P3 (Apple, 2022)
  [584, 0x3734992e], // Display P3 (Google, 2017)
  [584, 0xe762f854], // Display P3 (Google, 2023)
  [632, 0x9d374770], // DCI-P3 D65 Gamut with sRGB Transfer (Samsung, 2022)
  [480, 0x1a858c94], // sP3C (libvips)
  [560, 0x5c42d70e], // Adobe RGB (1998) (Adobe, 1999)
  [560, 0xed6fd78c], // Adobe RGB (1998) (Adobe, 2000)
  [940, 0x2aa0333f], // ProPhoto RGB (Kodak, 1999)
  [940, 0xe7c7ce94], // The same, with another maker's code in its header
];

export const isPublished = (profileBytes) =>
  PUBLISHED.some(
    ([length, checksum]) =>
      profileBytes.length === length && CRC32.buf(profileBytes) >>> 0 === checksum,
  );

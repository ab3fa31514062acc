// Draws the app icon, and the mark for the splash and Android's adaptive icon, from mark.svg.
import sharp from "sharp";

await sharp("assets/mark.svg").toFile("assets/mark.png");

// The mark is small enough for Android's round masks, so the square icon shows only its middle.
await sharp("assets/mark.svg", { density: 108 })
  .extract({ left: 256, top: 256, width: 1024, height: 1024 })
  .flatten({ background: "black" })
  .toFile("assets/icon.png");

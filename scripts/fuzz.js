// npm run fuzz -- [cases for each property] [seed]
import * as fc from "fast-check";
import { jpegProperties } from "../testing/jpegProperties.js";

const [numRuns = 1e6, seed = Date.now() % 1e9] = process.argv.slice(2).map(Number);

for (const [name, property] of Object.entries(await jpegProperties())) {
  fc.assert(property, { numRuns, seed });
  console.log(`${numRuns} cases passed with seed ${seed}: ${name}`);
}

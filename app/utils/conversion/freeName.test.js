import * as fc from "fast-check";
import { freeName } from "./freeName.js";

const freeAmong = (wanted, names) => freeName(wanted, (name) => names.includes(name));

test.each([
  ["a.jpg", [], "a.jpg"],
  ["a.jpg", ["a.jpg"], "a (2).jpg"],
  ["a (2).jpg", ["a.jpg"], "a (2).jpg"],
  ["a (2).jpg", ["a (2).jpg", "a (3).jpg"], "a (4).jpg"],
  ["a (2)_Email.jpg", ["a (2)_Email.jpg"], "a (2)_Email (2).jpg"],
  ["a_Taxes (2026).jpg", ["a_Taxes (2026).jpg"], "a_Taxes (2026) (2).jpg"],
])("%s among %j is %s", (wanted, names, free) => {
  expect(freeAmong(wanted, names)).toBe(free);
});

test("200 photos of one name are numbered in order, with few questions each", () => {
  const names = [];
  for (let counter = 1; counter <= 200; counter += 1) {
    const isTaken = jest.fn((name) => names.includes(name));
    names.push(freeName("IMG.jpg", isTaken));
    expect(names.at(-1)).toBe(counter === 1 ? "IMG.jpg" : `IMG (${counter}).jpg`);
    expect(isTaken.mock.calls.length).toBeLessThanOrEqual(16);
  }
});

test("the name is free and has one counter, whatever gaps the folder has", () => {
  const name = fc.nat(20).map((counter) => (counter ? `a (${counter}).jpg` : "a.jpg"));
  const property = fc.property(name, fc.array(name, { size: "medium" }), (wanted, names) => {
    const free = freeAmong(wanted, names);
    expect(names).not.toContain(free);
    expect(free).toMatch(/^a( \(\d+\))?\.jpg$/);
  });
  fc.assert(property, { seed: 9 });
});

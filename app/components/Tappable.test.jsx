import { fireEvent, render, screen } from "@testing-library/react-native";
import { button } from "../../testing/phoneScreens";
import Button from "./Button";

let start = 0;
let pressed;
const named = (label) => <Button label={label} onPress={() => pressed.push(label)} />;
const press = (label, pageX, delay, more) =>
  fireEvent.press(button(label), {
    nativeEvent: { pageX, pageY: 400, timestamp: start + delay, ...more },
  });

beforeEach(() => {
  start += 10000;
  render(
    <>
      {named("First")}
      {named("Other")}
    </>,
  );
  pressed = [];
  press("First", 100, 0);
  expect(pressed.splice(0)).toEqual(["First"]);
});

test("a button that has become another does not take the second half", () => {
  screen.rerender(
    <>
      {named("Stop")}
      {named("Other")}
    </>,
  );
  press("Stop", 100, 150);
  expect(pressed).toEqual([]);
});

test("the second half of a double tap does not act on another control, and a later tap does", () => {
  press("Other", 112, 250);
  expect(pressed).toEqual([]);
  press("Other", 112, 450);
  expect(pressed).toEqual(["Other"]);
});

test.each([
  ["a tap elsewhere", "Other", 150],
  ["a second tap on the same control", "First", 100],
  ["a screen reader's press", "Other", undefined],
  ["a click that the system counts as single", "Other", 100, { pointerType: "mouse", detail: 1 }],
])("%s acts at once", (_, label, pageX, more = {}) => {
  press(label, pageX, 80, more);
  expect(pressed).toEqual([label]);
});

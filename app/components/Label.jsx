import { Text } from "react-native";
import { FONTS, useColors } from "../theme";

/** Text in one of the theme's fonts and colors. A `level` makes it a heading. */
export default function Label({ font = "body", tone = "text", level, style, ...props }) {
  const color = useColors()[tone];
  const heading = level && { role: "heading", "aria-level": level };
  return <Text {...heading} {...props} style={[FONTS[font], { color }, style]} />;
}

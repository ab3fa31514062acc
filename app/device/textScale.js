import { PixelRatio } from "react-native";

/** How many times its normal size the user has set text to. */
export const textScale = () => PixelRatio.getFontScale();

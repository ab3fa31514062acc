import { useWindowDimensions } from "react-native";

const SIDE_BY_SIDE_WIDTH = 700;

/** Whether the window, not the device, has room for the results and the report side by side. */
export default function useIsWide() {
  return useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
}

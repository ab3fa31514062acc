import { themedStyles, TOUCH_TARGET } from "../theme";

export default themedStyles(() => ({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}));

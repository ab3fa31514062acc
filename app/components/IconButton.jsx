import Icon from "./Icon";
import useStyles from "./IconButton.styles";
import Tappable from "./Tappable";

export default function IconButton({ icon, label, tone = "text", ...props }) {
  return (
    <Tappable {...props} aria-label={label} style={useStyles().button}>
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}

import { isChecked } from "../utils/conversion/jobItem";
import Badge from "./Badge";

const BADGES = {
  checked: { text: "Checked", icon: "shield-checkmark", tone: "good" },
  done: { text: "Not checked", icon: "warning", tone: "bad" },
  failed: { text: "Failed", icon: "close-circle", tone: "bad" },
  cancelled: { text: "Cancelled", icon: "stop-circle-outline", tone: "muted" },
};

export default function StateBadge({ item }) {
  return <Badge {...BADGES[isChecked(item) ? "checked" : item.state]} />;
}

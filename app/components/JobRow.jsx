import { useId } from "react";
import { View } from "react-native";
import { jobWithId, useJobStore } from "../stores/jobStore";
import { countOf } from "../utils/units";
import Icon from "./Icon";
import Label from "./Label";
import useRowStyles from "./PresetChoice.styles";
import useSummaryStyles from "./PresetSummary.styles";
import Tappable from "./Tappable";

const timeOf = (job) => new Date(job.createdAt).toLocaleTimeString([], { timeStyle: "short" });

/** Leads back to a job's results. */
export default function JobRow({ jobId, isLast, ...props }) {
  const detailId = useId();
  const job = useJobStore(jobWithId(jobId));
  const title = isLast ? "Last results" : `Results from ${timeOf(job)}`;
  // In parentheses, since it is no part of the name that voice control listens for.
  const detail = `(${countOf(job.items.length, "photo")}, ${job.presetSnapshot.name})`;
  return (
    <Tappable
      {...props}
      aria-label={title}
      aria-describedby={detailId}
      accessibilityHint={detail}
      style={useRowStyles().row}
    >
      <Icon name="time-outline" size={22} />
      <View style={useSummaryStyles().summary}>
        <Label font="heading">{title}</Label>
        <Label id={detailId} font="detail" tone="muted">
          {detail}
        </Label>
      </View>
      <Icon name="chevron-forward" size={24} tone="outline" />
    </Tappable>
  );
}

import { jobWithId, useJobStore } from "../stores/jobStore";
import { useReportStore } from "../stores/reportStore";

/** A job, and the `item` in it that is being looked at, if any. */
export default function useOpenPhoto(jobId) {
  const job = useJobStore(jobWithId(jobId));
  const { itemId, open } = useReportStore();
  return { job, item: job.items.find(({ id }) => id === itemId), open };
}

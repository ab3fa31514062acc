import { useEffect } from "react";
import CheckReport from "../components/CheckReport";
import Screen from "../components/Screen";
import useIsWide from "../hooks/useIsWide";
import { jobWithId, useJobStore } from "../stores/jobStore";

export default function CheckReportScreen({ navigation, route }) {
  const isWide = useIsWide();
  const { jobId, itemId } = route.params;
  const item = useJobStore(jobWithId(jobId)).items.find(({ id }) => id === itemId);

  // Once the window is wide enough, Results shows this report beside its list.
  useEffect(() => {
    if (isWide) navigation.goBack();
  }, [isWide, navigation]);

  return (
    <Screen title="Check report" onBack={navigation.goBack}>
      <CheckReport item={item} />
    </Screen>
  );
}

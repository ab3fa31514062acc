import { useEffect } from "react";
import CheckReport from "../components/CheckReport";
import Screen from "../components/Screen";
import useIsWide from "../hooks/useIsWide";
import { useJobStore } from "../stores/jobStore";

export default function CheckReportScreen({ navigation, route }) {
  const isWide = useIsWide();
  const item = useJobStore(({ job }) => job.items.find(({ id }) => id === route.params.itemId));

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

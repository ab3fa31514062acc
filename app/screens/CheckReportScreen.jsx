import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import CheckReport from "../components/CheckReport";
import Screen from "../components/Screen";
import useIsWide from "../hooks/useIsWide";
import useOpenPhoto from "../hooks/useOpenPhoto";

export default function CheckReportScreen({ navigation, route }) {
  const isWide = useIsWide();
  const { jobId } = route.params;
  const { job, item } = useOpenPhoto(jobId);

  // Once the window is wide enough, Results shows this report beside its list. Only while in
  // front, because going back closes whichever screen is on top.
  useFocusEffect(
    useCallback(() => {
      if (isWide) navigation.goBack();
    }, [isWide, navigation]),
  );

  return (
    <Screen title="Check report" onBack={navigation.goBack}>
      <CheckReport
        item={item}
        preset={job.presetSnapshot}
        onViewPicture={() => navigation.navigate("Viewer", { jobId })}
      />
    </Screen>
  );
}

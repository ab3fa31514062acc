import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import PictureViewer from "../components/PictureViewer";
import useOpenPhoto from "../hooks/useOpenPhoto";
import { FixedScheme } from "../theme";
import { hasPicture } from "../wording/resultText";

export default function ViewerScreen({ navigation, route }) {
  const { job, item, open } = useOpenPhoto(route.params.jobId);
  const [items] = useState(() => job.items.filter(hasPicture));
  // A held key asks more than once, which would close the report as well.
  const close = () => navigation.isFocused() && navigation.goBack();

  return (
    <FixedScheme value="dark">
      <StatusBar style="light" />
      <PictureViewer
        items={items}
        index={items.findIndex(({ id }) => id === item.id)}
        onShow={open}
        onClose={close}
      />
    </FixedScheme>
  );
}

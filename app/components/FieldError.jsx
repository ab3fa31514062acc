import { View } from "react-native";
import useAnnouncement from "../hooks/useAnnouncement";
import IconLine from "./IconLine";

export default function FieldError({ id, text }) {
  const announced = useAnnouncement(text, "alert");
  if (!text) return null;
  return (
    <View {...announced} id={id}>
      <IconLine icon="alert-circle" tone="bad" text={text} />
    </View>
  );
}

import useAnnouncement from "../hooks/useAnnouncement";
import { countOf } from "../utils/units";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import Label from "./Label";

/** Where a share sheet takes one file, asks before it opens the next. */
export default function NextSheet({ count, disabled, onShare, onStop }) {
  const text = `Files are shared one at a time here. ${countOf(count, "file")} to go.`;
  const announced = useAnnouncement(text);
  return (
    <>
      <Label {...announced} font="detail">
        {text}
      </Label>
      <ButtonRow>
        <Button label="Stop sharing" disabled={disabled} onPress={onStop} />
        <Button
          kind="primary"
          icon="share-outline"
          label="Share next"
          disabled={disabled}
          onPress={onShare}
        />
      </ButtonRow>
    </>
  );
}

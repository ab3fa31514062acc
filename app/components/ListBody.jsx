import { FlatList, Platform } from "react-native";
import useStyles from "./ScrollBody.styles";

/** A screen's scrolling content as a list, which draws only the rows near the visible part. */
export default function ListBody(props) {
  const styles = useStyles();
  return (
    <FlatList
      {...props}
      tabIndex={Platform.select({ web: 0 })}
      contentContainerStyle={[styles.content, styles.rows]}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

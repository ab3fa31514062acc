import { View } from "react-native";
import Card from "./Card";
import useStyles from "./FactCard.styles";
import Icon from "./Icon";
import Label from "./Label";
import Section from "./Section";
import { TOPIC_ICONS } from "./topicIcons";

const ICON_TONES = { met: "good", missed: "bad" };

/** A titled card of `{ topic, label, text }` facts, each with its icon. A label is optional. */
export default function FactCard({ title, facts }) {
  const styles = useStyles();
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {facts.map(({ topic, label, text }) => {
          const isBad = topic === "missed";
          return (
            <View key={label ?? text} accessible style={styles.fact}>
              <Icon name={TOPIC_ICONS[topic]} tone={ICON_TONES[topic]} />
              <View style={styles.words}>
                {label && (
                  <Label font="small" tone={isBad ? "bad" : "muted"}>
                    {label}
                  </Label>
                )}
                <Label font="detail" tone={isBad ? "bad" : "text"}>
                  {text}
                </Label>
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

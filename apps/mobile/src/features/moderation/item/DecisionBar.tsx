import type { CaseAction, Review } from "@porchlight/domain/moderation";
import { needsCare } from "@porchlight/domain/review";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, type ButtonOptions } from "@/components/Button";
import { Checkbox } from "@/components/Checkbox";
import { Row } from "@/components/Layout";

export type BarLayout = {
  narrow?: boolean;
  /** The way on, once the item is closed. */
  next?: Pick<ButtonOptions, "label" | "onPress">;
};

type Props = BarLayout & {
  review: Review;
  allowed: Record<CaseAction, boolean>;
  running: CaseAction | null;
  onAct: (action: CaseAction) => void;
};

export function DecisionBar({ review, allowed, running, onAct, narrow, next }: Props): ReactNode {
  const button = (action: CaseAction, look: ButtonOptions): ReactNode =>
    allowed[action] && (
      <Button
        compact={narrow}
        busy={running === action}
        onPress={() => onAct(action)}
        style={narrow && styles.share}
        {...look}
      />
    );
  // For a student in crisis, care leads and the sanctions step back.
  const quiet = needsCare(review) && ({ variant: "plain", tone: "muted" } as const);

  return (
    <Row justify="space-between" wrap>
      {button("care", { label: "Send crisis resources", icon: HandHeartIcon, style: narrow && styles.line })}
      {(review.sanction !== null || !(narrow || quiet)) && (
        <Checkbox
          label="Mark shared with university"
          checked={review.shared}
          disabled={!allowed.share}
          onChange={() => onAct("share")}
        />
      )}
      <Row justify="flex-end" wrap style={narrow ? styles.line : styles.share}>
        {button(
          "dismiss",
          review.careSent ? { label: "Mark handled" } : { label: "Dismiss", variant: "second" },
        )}
        {button("warn", { label: "Warn", variant: "outline", tone: "lamp", ...quiet })}
        {button("suspend", { label: "Suspend", variant: "outline", tone: "alarm", ...quiet })}
        {next && (
          <Button
            compact={narrow}
            variant={allowed.care ? "second" : "solid"}
            style={narrow && styles.share}
            {...next}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { width: "100%" }, share: { flexGrow: 1 } });

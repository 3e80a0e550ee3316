import { limits } from "@porchlight/domain/limits";
import { explain } from "@porchlight/domain/refusal";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/Banner";
import { InlineError } from "@/components/InlineError";
import { Lantern } from "@/components/Lantern";
import { ListGroup } from "@/components/ListGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { Text } from "@/components/Text";
import { AlertsOffBanner } from "@/features/alerts/AlertsOffBanner";
import { useAlertPermission } from "@/features/alerts/useAlerts";
import { useMe } from "@/features/session/session";
import { space } from "@/theme/tokens";
import { useSwitchLight } from "../useSwitchLight";
import { PrimerSheet } from "./PrimerSheet";
import { useLease } from "./useLease";

/** The helper's availability, with the primer before it and the reason when it is off against their will. */
export function LightSwitch(): ReactNode {
  const { helperAvailable, primerRead, lightOffReason, topics } = useMe();
  const permission = useAlertPermission();
  const { needsLease } = useLease();
  const light = useSwitchLight();
  const [priming, setPriming] = useState(false);

  const topicCount = `${topics.length} ${topics.length === 1 ? "topic" : "topics"}`;
  const offSubtitle = primerRead ? "Your light is off" : "Be there for another student";
  const subtitle = helperAvailable ? `Your light is on for ${topicCount}` : offSubtitle;
  const off = !helperAvailable && !light.isPending;
  const noAlerts = light.data === "no alerts" || lightOffReason === "permission";

  function change(on: boolean): void {
    if (light.isPending) return;
    if (on && !primerRead && light.isIdle) setPriming(true);
    else light.mutate(on);
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Available to help"
          subtitle={light.isPending ? `Switching ${light.variables ? "on" : "off"}…` : subtitle}
          leading={<Lantern lit={helperAvailable} />}
          value={helperAvailable}
          aria-busy={light.isPending}
          onChange={change}
          style={{ gap: space.sm, padding: space.sm, paddingRight: space.lg }}
        />
        {helperAvailable && needsLease && (
          <Text variant="caption" color="muted" center style={{ padding: space.sm }}>
            Offers reach you only while Porchlight is open.
          </Text>
        )}
      </ListGroup>
      <InlineError message={light.error && explain(light.error)} />
      {off && noAlerts && permission && permission !== "granted" && (
        <AlertsOffBanner
          title="You won't get match alerts"
          message="Your light stays off while notifications are off."
        />
      )}
      {off && lightOffReason === "missed_offers" && (
        <Banner
          icon={MoonIcon}
          title="We switched your light off"
          message={`The last ${limits.missedOffers} offers went unanswered, so you may be busy. Switch it on whenever you like.`}
        />
      )}
      <PrimerSheet
        open={priming}
        onClose={() => setPriming(false)}
        onConfirm={() => {
          setPriming(false);
          light.mutate(true);
        }}
      />
    </>
  );
}

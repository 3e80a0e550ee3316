import type { Client } from "@porchlight/client/client";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/themedStyles";
import { ThemeScope } from "@/theme/ThemeScope";
import { sizes, space } from "@/theme/tokens";
import { MailSection, useMails } from "./MailSection";
import { PracticeSections } from "./PracticeSections";
import { SampleAccountSection } from "./SampleAccountSection";

const PANEL_WIDTH = 320;
const queries = new QueryClient({
  defaultOptions: { queries: { networkMode: "always" }, mutations: { networkMode: "always" } },
});

function DevPanel({ client, beside }: { client: Client; beside: boolean }): ReactNode {
  const styles = useStyles();
  const [expanded, setExpanded] = useState(false);
  const mails = useMails();
  const title = (
    <Text variant="label" color="lamp">
      Dev panel
    </Text>
  );
  return (
    <View role="complementary" aria-label="Dev panel" style={beside ? styles.beside : styles.above}>
      {beside ? (
        <View style={styles.bar}>{title}</View>
      ) : (
        <Touchable aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={styles.bar}>
          {title}
          <Text variant="caption" color="muted" numberOfLines={1} grow>
            {mails[0] ? `Mail for ${mails[0].email}` : "Accounts, mail, practice peer"}
          </Text>
          <Icon icon={expanded ? CaretUpIcon : CaretDownIcon} color="muted" size={18} />
        </Touchable>
      )}
      {(beside || expanded) && (
        <ScrollView>
          <Column gap="xl" style={styles.sections}>
            <MailSection mails={mails} />
            <SampleAccountSection client={client} />
            <PracticeSections client={client} />
          </Column>
        </ScrollView>
      )}
    </View>
  );
}

/** Puts the panel beside the app, or above it on a phone, so that it covers nothing. */
export function DevFrame({ client, children }: { client: Client; children: ReactNode }): ReactNode {
  const beside = useWindowDimensions().width >= sizes.wide + PANEL_WIDTH;
  return (
    <View style={[frame.fill, beside && frame.row]}>
      <QueryClientProvider client={queries}>
        <ThemeScope>
          <DevPanel client={client} beside={beside} />
        </ThemeScope>
      </QueryClientProvider>
      <View style={frame.fill}>{children}</View>
    </View>
  );
}

const frame = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: "row-reverse" } });

const useStyles = themedStyles(({ colors }) => ({
  beside: { width: PANEL_WIDTH, backgroundColor: colors.panel, borderLeftWidth: 1, borderColor: colors.line },
  above: {
    maxHeight: "50%",
    paddingTop: initialWindowMetrics?.insets.top,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  bar: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  sections: { padding: space.lg, paddingTop: space.xs },
}));

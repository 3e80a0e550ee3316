import { Image } from "expo-image";
import { ImageBrokenIcon } from "phosphor-react-native/src/icons/ImageBroken";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { isWebLink } from "@/lib/links";
import { themedStyles } from "@/theme/themedStyles";
import { radius, sizes, space } from "@/theme/tokens";

type Props = { source: string; description: string; caption?: string };

/** An article's picture at its own shape. Offline, or if it is gone, its description takes its place. */
export function Picture({ source, description, caption }: Props): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<{ width: number; height: number }>({
    width: sizes.column,
    height: sizes.column / 2,
  });
  const [failed, setFailed] = useState(false);
  return (
    <Column gap="sm" style={styles.figure}>
      {failed || !isWebLink(source) ? (
        <Card>
          <Row gap="md">
            <Icon icon={ImageBrokenIcon} color="muted" />
            <Text color="muted" grow>
              {description || "This picture didn’t load."}
            </Text>
          </Row>
        </Card>
      ) : (
        <Image
          source={source}
          accessible={description !== ""}
          accessibilityLabel={description}
          onLoad={({ source: loaded }) => loaded.height > 0 && setSize(loaded)}
          onError={() => setFailed(true)}
          style={[styles.image, { maxWidth: size.width, aspectRatio: size.width / size.height }]}
        />
      )}
      {caption ? (
        <Text variant="caption" color="muted" center>
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  figure: { marginVertical: space.xs },
  image: { width: "100%", alignSelf: "center", borderRadius: radius.card, backgroundColor: colors.raised },
}));

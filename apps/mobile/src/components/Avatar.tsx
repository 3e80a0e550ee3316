import { Image } from "expo-image";
import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { artColors, avatarGrounds } from "@/theme/artColors";
import { radius, sizes } from "@/theme/tokens";

type Character = keyof typeof avatarGrounds;

const drawings: Record<Character, number> = {
  fox: require("../../assets/avatars/fox.svg"),
  bear: require("../../assets/avatars/bear.svg"),
  sprout: require("../../assets/avatars/sprout.svg"),
  rabbit: require("../../assets/avatars/rabbit.svg"),
  owl: require("../../assets/avatars/owl.svg"),
  cat: require("../../assets/avatars/cat.svg"),
  frog: require("../../assets/avatars/frog.svg"),
  panda: require("../../assets/avatars/panda.svg"),
  penguin: require("../../assets/avatars/penguin.svg"),
  koala: require("../../assets/avatars/koala.svg"),
  whale: require("../../assets/avatars/whale.svg"),
  bee: require("../../assets/avatars/bee.svg"),
  mushroom: require("../../assets/avatars/mushroom.svg"),
  cloud: require("../../assets/avatars/cloud.svg"),
  cactus: require("../../assets/avatars/cactus.svg"),
  moon: require("../../assets/avatars/moon.svg"),
};

/** A character on a softly lit disc. Screen readers skip it, since the username is always beside it. */
export function Avatar({ id, size = sizes.touch }: { id: string; size?: number }): ReactNode {
  const lightId = useId().replace(/\W/g, "");
  // A peer on a newer version may have a character that this one lacks.
  const character = Object.hasOwn(drawings, id) ? (id as Character) : "cloud";
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 2 2">
        <Defs>
          <RadialGradient id={lightId} cx="30%" cy="10%" fx="30%" fy="10%" r="80%">
            <Stop offset={0} stopColor={artColors.white} stopOpacity={0.25} />
            <Stop offset={1} stopColor={artColors.white} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill={avatarGrounds[character]} />
        <Circle cx={1} cy={1} r={1} fill={`url(#${lightId})`} />
      </Svg>
      <Image
        source={drawings[character]}
        recyclingKey={character}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: radius.full, overflow: "hidden" } });

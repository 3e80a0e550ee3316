import "react-native-svg";

// Phosphor's per-icon imports are source files that pass a class name to Svg.
declare module "react-native-svg" {
  // oxlint-disable-next-line typescript/consistent-type-definitions -- only an interface can be augmented
  interface SvgProps {
    className?: string;
  }
}

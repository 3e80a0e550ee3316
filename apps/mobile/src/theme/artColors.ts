/** Colors of drawings, the same in both themes. */
export const artColors = { glow: "#f5b94a", glass: "#ffd27d", glassEdge: "#f5a93a", white: "#ffffff" };

export const avatarGrounds = {
  fox: "#ffe0b8",
  bear: "#cfe8ff",
  sprout: "#e2f5cf",
  rabbit: "#cdb8f5",
  owl: "#c9ece4",
  cat: "#ffe9a8",
  frog: "#ffdfe0",
  panda: "#a9dfb4",
  penguin: "#b5e3f7",
  koala: "#ffd6c2",
  whale: "#dcf1ff",
  bee: "#d9dcff",
  mushroom: "#c5e3b5",
  cloud: "#7db9f2",
  cactus: "#ffe2a9",
  moon: "#34407c",
};

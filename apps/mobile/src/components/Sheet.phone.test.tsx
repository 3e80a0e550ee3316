import { expect, jest, test } from "@jest/globals";
import { fireEvent, renderRouter, screen, within } from "expo-router/testing-library";
import { Dimensions, Keyboard, Modal, Platform, ScrollView } from "react-native";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { Sheet } from "./Sheet";

Object.assign(jest.requireMock("react-native-reanimated"), { useReducedMotion: () => true });

const renderRoute = (element) => renderRouter({ index: () => element });

test("two sibling sheets open without presenting a view controller on iOS", () => {
  renderRoute(
    <>
      <Sheet open title="First" />
      <Sheet open title="Second" />
    </>,
  );
  expect(screen.getAllByRole("heading")).toHaveLength(2);
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(Platform.OS === "ios" ? 0 : 2);
});

test("Android's back button and VoiceOver's escape gesture close a sheet", () => {
  const onClose = jest.fn();
  renderRoute(<Sheet open title="Sheet" onClose={onClose} />);
  fireEvent(screen.getByText("Sheet"), Platform.OS === "ios" ? "accessibilityEscape" : "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("opening a sheet dismisses the keyboard", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  renderRoute(<Sheet open title="Sheet" />);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each([
  { name: "the smallest phone", width: 320, height: 568, fontScale: 1, isScrollable: false },
  { name: "200% text", width: 390, height: 844, fontScale: 2, isScrollable: true },
  { name: "landscape", width: 844, height: 390, fontScale: 1, isScrollable: true },
])("with $name, footers scroll with the content: $isScrollable", ({ isScrollable, ...window }) => {
  Dimensions.set({ window });
  for (const Container of [Screen, Sheet]) {
    renderRoute(<Container open title="Title" footer={<Button label="Continue" />} />);
    const footer = screen.getByText("Continue");
    expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText("Continue") === footer).toBe(isScrollable);
    screen.unmount();
  }
});

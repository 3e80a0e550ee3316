import type { KeyboardEvent } from "react";
import type { Role } from "react-native";

const arrowSteps: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

function chooseNeighbor(radio: HTMLElement, step: number): void {
  const group = radio.closest("[role=radiogroup]");
  const radios = Array.from(
    group?.querySelectorAll<HTMLElement>("[role=radio]:not([aria-disabled=true])") ?? [],
  );
  const neighbor = radios.at((radios.indexOf(radio) + step) % radios.length);
  neighbor?.focus();
  neighbor?.click();
}

/** The keys that a role promises and react-native-web leaves out. */
export function keyboardPress(role: Role, press: () => void): object {
  if (role === "button") return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      const step = role === "radio" ? arrowSteps[event.key] : undefined;
      if (!step && event.key !== (role === "link" ? "Enter" : " ")) return;
      event.preventDefault();
      if (step) chooseNeighbor(event.currentTarget, step);
      else if (!event.repeat) press();
    },
  };
}

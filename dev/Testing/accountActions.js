import { fireEvent, screen } from "@testing-library/react-native";
import { Switch } from "react-native";

import { pressButton, typeText } from "./screenActions";
import { server } from "./testServer";

/** The `toBeChecked` and `toBeDisabled` matchers do not read a native switch on both presets. */
export function getSwitchProps(label) {
  return screen.UNSAFE_getAllByType(Switch).find(({ props }) => props.accessibilityLabel === label)
    .props;
}

/** Submits the email form on Welcome and waits for the code screen. */
export async function requestCode(email) {
  await typeText("Email", email);
  await pressButton("Email me a code");
  await screen.findByLabelText("Six-digit code");
}

export function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText("Six-digit code"), text);
}

export async function signIn(email) {
  await requestCode(email);
  enterCode(server.getLatestCode());
}

/** Presses a button on the You tab or the lock screen, then the dialog's button of the same name. */
export async function pressAndConfirm(name) {
  await pressButton(name);
  await screen.findByText(`${name}?`);
  await pressButton(name);
}

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "../../Src/Navigation/navigationRef";

/** Presses the button named `name` once it is shown and enabled. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), "valueChange", value);
}

/** Waits until `app` shows the route `name`, with at least `params`. */
export function waitForRoute(app, name, params) {
  return waitFor(() => {
    expect(navigationRef.isReady()).toBe(true);
    expect(app.getCurrentRoute()).toMatchObject(params ? { name, params } : { name });
  });
}

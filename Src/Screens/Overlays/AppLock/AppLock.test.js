import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { createFakeAdapters } from "../../../../dev/Fakes/createFakeAdapters";
import { getSwitchProps, pressAndConfirm } from "../../../../dev/Testing/accountActions";
import { renderApp, seedGroup, server } from "../../../../dev/Testing/renderApp";
import { pressButton, setSwitch } from "../../../../dev/Testing/screenActions";

const LOCK_TITLE = "Nods is locked";
const CONTENT_TEXT = "Your cards";

/** Starts unlocked on the You tab with the lock enabled. Every later prompt is cancelled. */
async function renderWithLock() {
  const { ann, bo, group } = seedGroup();
  ann.appLock = true;
  const app = await renderApp({ user: ann, route: "You" });
  await screen.findByText(CONTENT_TEXT);
  const { settings } = app.adapters.biometrics;
  settings.biometricResult = "cancelled";
  return { ...app, settings, ann, bo, group };
}

function enterBackground(app, durationMs) {
  app.changeAppState("background");
  app.adapters.clock.advance(durationMs);
  app.changeAppState("active");
}

async function renderLocked() {
  const app = await renderWithLock();
  enterBackground(app, 120_000);
  await screen.findByRole("button", { name: "Unlock", disabled: false });
  return app;
}

describe("timeout", () => {
  test("locks synchronously after 60 s in the background", async () => {
    const app = await renderWithLock();

    enterBackground(app, 60_000);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(CONTENT_TEXT)).toBeNull();
  });

  test("does not lock after 59 s in the background", async () => {
    const app = await renderWithLock();

    enterBackground(app, 59_000);

    expect(screen.getByText(CONTENT_TEXT)).toBeOnTheScreen();
  });

  test("does not lock while the setting is off", async () => {
    const app = await renderApp({ user: seedGroup().ann, route: "You" });
    await screen.findByText(CONTENT_TEXT);

    enterBackground(app, 120_000);

    expect(screen.getByText(CONTENT_TEXT)).toBeOnTheScreen();
  });

  test("ignores the inactive state", async () => {
    const app = await renderWithLock();

    app.changeAppState("inactive");
    app.adapters.clock.advance(120_000);
    app.changeAppState("active");

    expect(screen.getByText(CONTENT_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ["set back", -3_600_000],
    ["ahead of a monotonic clock that paused in sleep", 3_600_000],
  ])("locks when the wall clock is %s", async (description, offsetMs) => {
    const app = await renderWithLock();

    app.changeAppState("background");
    app.adapters.clock.shiftWallTime(offsetMs);
    app.changeAppState("active");

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test("does not relock after a passcode prompt that backgrounded the app", async () => {
    const app = await renderLocked();
    app.settings.biometricResult = "success";
    app.changeAppState("background");
    app.adapters.clock.advance(120_000);
    await pressButton("Unlock");
    await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen());

    app.changeAppState("active");

    expect(screen.getByText(CONTENT_TEXT)).toBeOnTheScreen();
  });
});

describe("concealment", () => {
  test("hides the content as soon as the app enters the background", async () => {
    const app = await renderWithLock();

    app.changeAppState("background");

    expect(screen.queryByText(CONTENT_TEXT)).toBeNull();
  });

  test("locks on an offline launch with no cache", async () => {
    const app = await renderWithLock();
    app.adapters.storage.values.clear();

    await app.restart({ isCrash: true, isOnline: false });

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test("hides an open dialog", async () => {
    const app = await renderWithLock();
    await pressButton("Sign out everywhere");
    await screen.findByText("Sign out everywhere?");

    enterBackground(app, 120_000);

    expect(screen.queryByText("Sign out everywhere?")).toBeNull();
  });

  test("defers a link until the app is unlocked", async () => {
    const app = await renderLocked();
    app.openLink(`nods://give/${app.group.id}/${app.bo.id}`);
    expect(app.getCurrentRoute().name).toBe("You");

    app.settings.biometricResult = "success";
    await pressButton("Unlock");

    await waitFor(() => expect(app.getCurrentRoute().name).toBe("Give"));
  });

  test("protects the app switcher only while the lock is enabled", async () => {
    const { screenPrivacy } = (await renderWithLock()).adapters;
    expect(screenPrivacy.isEnabled).toBe(true);

    await setSwitch("App lock", false);

    await waitFor(() => expect(screenPrivacy.isEnabled).toBe(false));
  });
});

describe("lock screen", () => {
  test("prompts automatically and unlocks on success", async () => {
    const app = await renderWithLock();
    app.settings.biometricResult = "success";

    enterBackground(app, 120_000);

    expect(await screen.findByText(CONTENT_TEXT)).toBeOnTheScreen();
    expect(app.adapters.biometrics.promptMessages).toEqual(["Unlock Nods"]);
  });

  test("stays locked after a cancelled prompt and Android Back", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const app = await renderLocked();
    const [, latestBackListener] = addListener.mock.lastCall;

    await act(async () => expect(latestBackListener()).toBe(true));

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe("You");
  });

  test("can prompt again after the prompt rejects", async () => {
    const app = await renderLocked();
    jest.spyOn(app.adapters.biometrics, "authenticate").mockRejectedValue(new Error("No activity"));

    await pressButton("Unlock");

    await screen.findByText(/couldn’t confirm it’s you/);
    expect(screen.getByRole("button", { name: "Unlock" })).toBeEnabled();
  });

  test("explains a lockout", async () => {
    const { settings } = await renderLocked();
    settings.biometricResult = "lockedOut";

    await pressButton("Unlock");

    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  });

  test("unlocks on a device with no passcode", async () => {
    const app = await renderWithLock();
    app.settings.biometricDevice = "noSecurity";

    enterBackground(app, 120_000);

    expect(await screen.findByText(CONTENT_TEXT)).toBeOnTheScreen();
  });

  test("asks for the passcode when no biometrics are enrolled", async () => {
    const app = await renderWithLock();
    app.settings.biometricDevice = "notEnrolled";

    enterBackground(app, 120_000);

    await screen.findByRole("button", { name: "Unlock", disabled: false });
    expect(screen.getByText("Use your passcode.")).toBeOnTheScreen();
  });

  test("signs out to Welcome", async () => {
    await renderLocked();

    await pressAndConfirm("Sign out");

    expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  });
});

describe("setting", () => {
  async function renderSetting(settings, userFields) {
    const adapters = createFakeAdapters();
    Object.assign(adapters.biometrics.settings, settings);
    const user = server.addUser(userFields);
    await renderApp({ user, route: "You", adapters });
    return { adapters, user };
  }

  test("is stored on the user and in secure storage", async () => {
    const { adapters, user } = await renderSetting();

    await setSwitch("App lock", true);

    await waitFor(() => expect(adapters.secureStorage.values.get("appLock")).toBe("true"));
    expect(user.appLock).toBe(true);
  });

  test("stays off when the confirmation prompt fails", async () => {
    await renderSetting({ biometricResult: "failed" });

    await setSwitch("App lock", true);

    await screen.findByText(/couldn’t confirm it’s you/);
    await waitFor(() => expect(getSwitchProps("App lock").value).toBe(false));
    expect(server.getCalls("PATCH /me")).toEqual([]);
  });

  test.each([
    ["notEnrolled", "Set up Face ID in Settings first"],
    ["noSecurity", "This phone has no fingerprint or face unlock"],
  ])("is disabled with a reason on a %s device", async (biometricDevice, reason) => {
    await renderSetting({ biometricDevice });

    expect(await screen.findAllByText(reason)).toHaveLength(2);
    expect(getSwitchProps("App lock").disabled).toBe(true);
  });

  test("can be turned off after biometrics became unavailable", async () => {
    const { user } = await renderSetting({ biometricDevice: "notEnrolled" }, { appLock: true });

    await setSwitch("App lock", false);

    await waitFor(() => expect(user.appLock).toBe(false));
  });
});

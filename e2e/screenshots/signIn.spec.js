const { enableBiometricSignIn, openYouTab, pressAndConfirm } = require("../support/actions");
const { captureContent, captureState } = require("../support/capture");
const { delayCalls, dropCalls, goOffline, openLink } = require("../support/device");
const { configureBiometrics } = require("../support/fakes");
const { expect, test } = require("../support/fixtures");
const { getButton, getField } = require("../support/locators");

test("Welcome", async ({ api, openApp }) => {
  const { group, members } = await api.createScenario({
    members: [{ displayName: "Priya Shah" }],
    extraMemberCount: 13,
  });
  const invite = await api.callAs(members[0], "POST /invites", { groupId: group.id });
  const page = await openApp();
  await getField(page, "Email").waitFor();
  await captureState(page, "welcome");

  await openLink(page, invite.url);
  await getField(page, "Email").fill("ann@example.com");
  await expect(page.getByText("Harbour Café")).toBeVisible();
  await captureContent(page, "welcome-invite");

  await openLink(page, `nods://invite/${"x".repeat(22)}`);
  await getField(page, "Email").fill("ann@");
  await getButton(page, "Email me a code").click();
  await expect(page.getByText("Invite no longer valid")).toBeVisible();
  await captureState(page, "welcome-error");

  await goOffline(page);
  await captureState(page, "welcome-offline");
});

test("Welcome with extreme content", async ({ api, openApp }) => {
  const { group, members } = await api.createScenario({
    groupName: "The Thursday Night Allotment Society 🌱🌱",
    members: [{ displayName: "عبد الرحمن بن محمد" }],
  });
  const invite = await api.callAs(members[0], "POST /invites", { groupId: group.id });
  const page = await openApp(null, { link: invite.url });
  await expect(page.getByText(group.name)).toBeVisible();
  await captureContent(page, "welcome-extreme");
});

test("Welcome with biometric sign-in", async ({ api, openApp }) => {
  const page = await openApp((await api.createScenario()).members[0]);
  await openYouTab(page);
  await enableBiometricSignIn(page);
  await pressAndConfirm(page, "Sign out");
  await expect(page.getByText("Welcome back")).toBeVisible();
  await captureContent(page, "welcome-biometric");

  await configureBiometrics(page, { biometricResult: "lockedOut" });
  await getButton(page, "Sign in with Face ID").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page, "welcome-biometric-error");
});

test("CodeEntry and DisplayName", async ({ api, openApp }) => {
  const email = api.createEmail();
  const page = await openApp();
  await getField(page, "Email").fill(email);
  await getButton(page, "Email me a code").click();
  const codeField = getField(page, "Six-digit code");
  await codeField.fill("4817");
  await captureContent(page, "code");

  const code = await api.getLatestCode(email);
  await codeField.fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page, "code-wrong");

  const restoreCalls = await dropCalls(page, /\/auth\/verify$/);
  await codeField.fill(code);
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page, "code-error");

  await restoreCalls();
  await getButton(page, "Retry").click();
  await getField(page, "Your name").waitFor();
  await captureState(page, "display-name-empty");

  await getField(page, "Your name").fill("Ann Reyes");
  await captureContent(page, "display-name");

  await delayCalls(page, /\/me$/);
  await getButton(page, "Continue").click();
  await captureState(page, "display-name-loading");
});

test("a session with no cached profile", async ({ api, openApp }) => {
  const [ann] = (await api.createScenario()).members;
  const page = await openApp(ann, { beforeLoad: (newPage) => delayCalls(newPage, /^\/me$/) });
  await expect(page.getByText("Welcome back")).toBeVisible();
  await captureState(page, "profile-loading");

  await dropCalls(page, /^\/me$/);
  await page.reload();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page, "profile-error");

  await goOffline(page);
  await captureState(page, "profile-offline");
});

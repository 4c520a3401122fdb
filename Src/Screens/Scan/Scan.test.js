import { act, screen, waitFor } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../dev/Fakes/createFakeAdapters";
import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton } from "../../../dev/Testing/screenActions";
import { navigationRef } from "../../Navigation/navigationRef";

async function renderScan(cameraFields) {
  const { ann, bo, group } = seedGroup();
  const adapters = createFakeAdapters();
  Object.assign(adapters.camera, cameraFields);
  const app = await renderApp({ user: ann, route: "Scan", adapters });
  const createCardUrl = (user) => `https://nods.example.com/give/${group.id}/${user.id}`;
  return { ...app, ...adapters, ann, bo, createCardUrl };
}

async function renderViewfinder(cameraFields) {
  const app = await renderScan({ permission: "granted", ...cameraFields });
  await screen.findByTestId("camera");
  const emitFrames = (text) =>
    act(() => {
      for (let index = 0; index < 10; index += 1) app.camera.emitFrame(text);
    });
  return { ...app, emitFrames };
}

describe("permission", () => {
  test("is requested only after the explanation", async () => {
    const { camera } = await renderScan();
    await screen.findByText(/only to read QR codes/);
    expect(camera.permission).toBe("undetermined");

    await pressButton("Continue");

    expect(await screen.findByTestId("camera")).toBeOnTheScreen();
  });

  test.each(["denied", "undetermined"])(
    "links to Settings after a request that results in %s",
    async (requestResult) => {
      const { links } = await renderScan({ requestResult });
      await pressButton("Continue");

      await pressButton("Open Settings");

      expect(links.openedUrls).toEqual(["app-settings:"]);
    },
  );

  test("is read again on returning from Settings", async () => {
    const { camera, changeAppState } = await renderScan({ permission: "denied" });
    await screen.findByText("Camera access is off");

    camera.permission = "granted";
    changeAppState("active");

    expect(await screen.findByTestId("camera")).toBeOnTheScreen();
  });
});

describe("codes", () => {
  test("ten frames of a card open one pre-filled Give screen", async () => {
    const { bo, createCardUrl, emitFrames, getCurrentRoute, haptics } = await renderViewfinder();

    emitFrames(createCardUrl(bo));

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: "Give", params: { toUserId: bo.id } }),
    );
    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(["Tabs", "Give"]);
    expect(haptics.playedEffects).toEqual(["selection"]);
  });

  test("an invite code opens that invite", async () => {
    const { bo, emitFrames } = await renderViewfinder();
    const group = server.addGroup({ name: "Flat 4B", members: [bo] });
    const { token, url } = server.callAs(bo, "POST /invites", { groupId: group.id });

    emitFrames(url);

    await waitFor(() => expect(server.getCalls(`POST /invites/${token}/accept`)).toHaveLength(1));
  });

  test("a foreign code is reported once", async () => {
    const { emitFrames, haptics } = await renderViewfinder();

    emitFrames("https://menu.example.org/give/1/2");

    expect(screen.getByText(/That isn’t a Nods code/)).toBeOnTheScreen();
    expect(haptics.playedEffects).toEqual(["error"]);
  });

  test("scanning continues after a foreign code", async () => {
    const { bo, createCardUrl, emitFrames, getCurrentRoute } = await renderViewfinder();
    emitFrames("WIFI:S:Harbour;;");

    emitFrames(createCardUrl(bo));

    await waitFor(() => expect(getCurrentRoute().name).toBe("Give"));
  });
});

describe("camera", () => {
  test("receives the torch state", async () => {
    const { camera } = await renderViewfinder();

    await pressButton("Turn torch on");

    expect(screen.UNSAFE_getByType(camera.Scanner).props.isTorchOn).toBe(true);
  });

  test("restarts on Retry after a mount error", async () => {
    const { camera } = await renderViewfinder();
    act(() => camera.emitError({ message: "Camera is in use" }));

    await pressButton("Retry");

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });
});

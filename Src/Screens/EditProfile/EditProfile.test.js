import { screen, waitFor } from "@testing-library/react-native";
import axios from "axios";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, typeText } from "../../../dev/Testing/screenActions";

const PHOTO = new Blob(["photo bytes"], { type: "image/jpeg" });

async function renderEditProfile(userFields) {
  const user = Object.assign(seedGroup().ann, userFields);
  const app = await renderApp({ user, route: "You" });
  await pressButton("Edit profile");
  return { ...app, photoPicker: app.adapters.photoPicker, user };
}

describe("name", () => {
  test("is shown on the You tab after saving", async () => {
    const { getCurrentRoute } = await renderEditProfile();
    await typeText("Your name", "Annie Reyes");

    await pressButton("Save name");

    await waitFor(() => expect(getCurrentRoute().name).toBe("You"));
    expect(screen.getByRole("heading", { name: "Annie Reyes" })).toBeOnTheScreen();
  });

  test("stays in the field when saving fails", async () => {
    await renderEditProfile();
    server.drop("PATCH /me");
    await typeText("Your name", "Annie Reyes");

    await pressButton("Save name");

    await screen.findByText(/Check your connection/);
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Annie Reyes");
  });

  test("is discarded only after a confirmation", async () => {
    const { getCurrentRoute } = await renderEditProfile();
    await typeText("Your name", "Annie Reyes");
    await pressButton("Back");
    expect(getCurrentRoute().name).toBe("EditProfile");

    await pressButton("Discard");

    expect(getCurrentRoute().name).toBe("You");
  });
});

describe("photo", () => {
  test("is uploaded as multipart", async () => {
    const { photoPicker } = await renderEditProfile();
    photoPicker.file = PHOTO;

    await pressButton("Add a photo");

    expect(await screen.findByRole("button", { name: "Change photo" })).toBeOnTheScreen();
    expect(server.getCalls("PUT /me/photo")[0].rawBody.toString()).toContain("photo bytes");
  });

  test("has a 60 s upload timeout", async () => {
    const requestSpy = jest.spyOn(axios.Axios.prototype, "request");
    const { photoPicker } = await renderEditProfile();
    photoPicker.file = PHOTO;

    await pressButton("Add a photo");

    await screen.findByText("Photo updated");
    expect(requestSpy).toHaveBeenCalledWith(
      expect.objectContaining({ url: "/me/photo", timeout: 60_000 }),
    );
  });

  test("is not uploaded when the picker is cancelled", async () => {
    const { photoPicker } = await renderEditProfile();
    await pressButton("Add a photo");
    photoPicker.file = PHOTO;

    await pressButton("Add a photo");

    await screen.findByText("Photo updated");
    expect(server.getCalls("PUT /me/photo")).toHaveLength(1);
  });

  test("over 15 MB is rejected before the upload", async () => {
    const { photoPicker } = await renderEditProfile();
    photoPicker.file = new Blob([new Uint8Array(15 * 1024 * 1024 + 1)]);

    await pressButton("Add a photo");

    expect(await screen.findByText(/Choose one under 15 MB/)).toBeOnTheScreen();
    expect(server.getCalls("PUT /me/photo")).toEqual([]);
  });

  test("shows the server's validation error without Retry", async () => {
    const { photoPicker } = await renderEditProfile();
    const detail = "That file isn’t a photo.";
    server.refuse("PUT /me/photo", { status: 422, code: "photo_not_an_image", detail });
    photoPicker.file = PHOTO;

    await pressButton("Add a photo");

    expect(await screen.findByText(detail)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });

  test("is uploaded again on Retry without reopening the picker", async () => {
    const { photoPicker } = await renderEditProfile();
    server.drop("PUT /me/photo", { count: 1 });
    photoPicker.file = PHOTO;
    await pressButton("Add a photo");
    photoPicker.file = null;

    await pressButton("Retry");

    expect(await screen.findByText("Photo updated")).toBeOnTheScreen();
  });

  test("shows an error when the picker rejects", async () => {
    const { photoPicker } = await renderEditProfile();
    jest.spyOn(photoPicker, "pickPhoto").mockRejectedValue(new Error("Failed to read the image"));

    await pressButton("Add a photo");

    expect(await screen.findByText(/That photo couldn’t be opened/)).toBeOnTheScreen();
  });

  test("is removed after a confirmation", async () => {
    const { user } = await renderEditProfile({ photoUrl: "https://nods.example.com/photos/1" });

    await pressButton("Remove photo");
    await pressButton("Remove");

    expect(await screen.findByRole("button", { name: "Add a photo" })).toBeOnTheScreen();
    expect(user.photoUrl).toBeNull();
  });
});

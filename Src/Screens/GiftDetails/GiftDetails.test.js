import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton, waitForRoute } from "../../../dev/Testing/screenActions";

let ann, bo, group, gift;

beforeEach(() => {
  const seeded = seedGroup();
  ({ ann, bo, group } = seeded);
  gift = server.addGift({ group, fromUser: seeded.priya, toUser: bo, amount: 25 });
});

const openGift = (giftId = gift.id) =>
  renderApp({ user: ann, route: "GiftDetails", params: { giftId } });

test("lists each reactor once, with all their emojis", async () => {
  gift.reactions = ["❤️", "👏"].map((emoji) => ({ emoji, userId: bo.id }));

  await openGift();

  expect(await screen.findByLabelText("Bo Lindqvist reacted with ❤️ 👏")).toBeOnTheScreen();
});

test("reacting adds the viewer to the reactors", async () => {
  await openGift();

  fireEvent.press(await screen.findByRole("checkbox", { name: "React with 🎉" }));

  expect(await screen.findByLabelText("Ann Reyes reacted with 🎉")).toBeOnTheScreen();
});

test("Share passes the gift as text", async () => {
  const { adapters } = await openGift();

  await pressButton("Share");

  expect(adapters.sharing.sharedTexts).toEqual([
    `Priya Shah gave Bo Lindqvist 25N on Nods: “Covered my shift” (${gift.ref})`,
  ]);
});

test("Share omits a hidden reason", async () => {
  gift.isHidden = true;
  const { adapters } = await openGift();

  await pressButton("Share");

  expect(adapters.sharing.sharedTexts).toEqual([
    `Priya Shah gave Bo Lindqvist 25N on Nods (${gift.ref})`,
  ]);
});

test("pressing the reference copies it", async () => {
  const { adapters } = await openGift();

  await pressButton(`Copy reference ${gift.ref}`);

  await waitFor(() => expect(adapters.clipboard.text).toBe(gift.ref));
});

test.each([
  ["Report this gift", "Report", () => ({ targetType: "gift", targetId: gift.id })],
  ["To Bo Lindqvist", "Member", () => ({ userId: bo.id })],
])("%s opens %s", async (label, routeName, getParams) => {
  const app = await openGift();

  await pressButton(label);

  await waitForRoute(app, routeName, { groupId: group.id, ...getParams() });
});

test("Add yours is absent once the recipient has left", async () => {
  server.getMembership(group, bo).state = "left";
  const app = await openGift();

  await screen.findByText(gift.ref);
  await app.waitForIdle();

  expect(screen.queryByText("Add yours for Bo")).not.toBeOnTheScreen();
});

test("offline, the page shows the feed's copy of the gift", async () => {
  const app = await renderApp({ user: ann, route: "GroupFeed", params: { groupId: group.id } });
  await screen.findByText(gift.ref);
  app.setIsOnline(false);

  await pressButton(/^Priya thanked Bo/);

  expect(await screen.findByLabelText(`Copy reference ${gift.ref}`)).toBeOnTheScreen();
});

test("an unknown gift id shows the unavailable state", async () => {
  await openGift(crypto.randomUUID());

  expect(await screen.findByText("This gift isn’t available")).toBeOnTheScreen();
});

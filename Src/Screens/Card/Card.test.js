import { screen, waitFor } from "@testing-library/react-native";

import { renderApp, seedGroup, server } from "../../../dev/Testing/renderApp";
import { pressButton } from "../../../dev/Testing/screenActions";
import QrCode from "../../Components/QrCode/QrCode";

const PASS_ROUTE = "POST /groups/{groupId}/wallet-pass";
const PASS_URL = expect.stringMatching(/card\.pkpass$/);
const IMAGE_DOWNLOAD = expect.objectContaining({
  url: expect.stringMatching(/card\.png$/),
  mimeType: "image/png",
});

async function renderCard() {
  const { ann, group } = seedGroup();
  server.getMembership(group, ann).receivedBalance = 310;
  const app = await renderApp({ user: ann, route: "Card", params: { groupId: group.id } });
  await screen.findByText("Scan to thank Ann");
  return { ...app, ...app.adapters, ann, group };
}

test("shows the balances and the give link's QR code after an offline launch", async () => {
  const { ann, group, navigate, restart } = await renderCard();

  await restart({ isOnline: false });
  await navigate("Card", { groupId: group.id });

  expect(await screen.findByText("310N")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(
    `https://nods.example.com/give/${group.id}/${ann.id}`,
  );
  expect(screen.getByRole("button", { name: "Wallet needs a connection" })).toBeDisabled();
});

test("adds the signed pass to the wallet", async () => {
  const { wallet } = await renderCard();

  await pressButton("Add to Wallet");

  await waitFor(() => expect(wallet.addedPassUrls).toEqual([PASS_URL]));
});

test("adds the pass from the You tab", async () => {
  const { adapters } = await renderApp({ user: seedGroup().ann, route: "You" });

  await pressButton("Add to Wallet: Harbour Café");

  await waitFor(() => expect(adapters.wallet.addedPassUrls).toEqual([PASS_URL]));
});

test("shares the card image", async () => {
  const { sharing } = await renderCard();

  await pressButton("Share as a picture");

  await waitFor(() => expect(sharing.sharedDownloads).toEqual([IMAGE_DOWNLOAD]));
});

test("offers the image when the server has no signing certificate", async () => {
  server.state.hasPassCertificate = false;
  const { sharing, wallet } = await renderCard();
  await pressButton("Add to Wallet");
  await screen.findByText(/Wallet cards aren’t set up/);

  await pressButton("Share as a picture");

  await waitFor(() => expect(sharing.sharedDownloads).toEqual([IMAGE_DOWNLOAD]));
  expect(wallet.addedPassUrls).toEqual([]);
});

test("retries after the server was unreachable", async () => {
  const { wallet } = await renderCard();
  server.drop(PASS_ROUTE, { count: 1 });
  await pressButton("Add to Wallet");
  await screen.findByText("Couldn’t add your card");

  await pressButton("Retry");

  await waitFor(() => expect(wallet.addedPassUrls).toEqual([PASS_URL]));
});

test("hides the technical message of a device error", async () => {
  const { wallet } = await renderCard();
  wallet.shouldFail = true;

  await pressButton("Add to Wallet");

  expect(await screen.findByText("Couldn’t add your card")).toBeOnTheScreen();
  expect(screen.queryByText(/passUrl/)).toBeNull();
});

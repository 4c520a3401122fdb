import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { Directory, File } from "expo-file-system";
import { Image } from "expo-image";
import * as ImagePicker from "expo-image-picker";
import * as Linking from "expo-linking";
import * as ScreenCapture from "expo-screen-capture";
import * as Sharing from "expo-sharing";
import { Platform, Share } from "react-native";

import { camera } from "./camera";
import { fileCache } from "./fileCache";
import { photoPicker } from "./photoPicker";
import { screenPrivacy } from "./screenPrivacy";
import { sharing } from "./sharing";
import { wallet } from "./wallet";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: class {
    constructor(...pathSegments) {
      this.uri = pathSegments.join("/");
    }
    exists = true;
    create() {}
    delete() {}
    toString() {
      return this.uri;
    }
  },
  File: class {
    static downloadFileAsync = jest.fn();
    constructor(...pathSegments) {
      this.uri = pathSegments.join("/");
    }
  },
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-linking");
jest.mock("expo-screen-capture");
jest.mock("expo-sharing");

const IS_IOS = Platform.OS === "ios";

beforeEach(() => {
  jest.clearAllMocks();
  File.downloadFileAsync.mockImplementation(async (url, destination) => destination);
});

describe("camera", () => {
  test.each([
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
    [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  ])("converts the permission response %j to %s", async (response, expected) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(response);
    Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

    expect(await camera.getPermission()).toBe(expected);
    expect(await camera.requestPermission()).toBe(expected);
  });

  test("passes the text of a scanned code to onScan", () => {
    const onScan = jest.fn();
    render(<camera.Scanner onScan={onScan} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", { type: "qr", data: "text" });

    expect(onScan).toHaveBeenCalledWith("text");
  });

  test("configures the view for QR codes, with the torch", () => {
    render(<camera.Scanner isTorchOn />);

    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
      enableTorch: true,
      barcodeScannerSettings: { barcodeTypes: ["qr"] },
    });
  });
});

describe("photoPicker", () => {
  const mockPickedAsset = (asset) =>
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  test("resolves to null when the picker is cancelled", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto()).toBeNull();
  });

  test("converts the asset to a FormData part", async () => {
    mockPickedAsset({ uri: "file:///a.png", mimeType: "image/png", fileSize: 2048 });

    expect(await photoPicker.pickPhoto()).toEqual({
      file: { uri: "file:///a.png", name: "photo", type: "image/png" },
      byteCount: 2048,
    });
  });

  test("accepts an asset with no file name, MIME type or size", async () => {
    mockPickedAsset({ uri: "file:///a", fileName: null });

    expect(await photoPicker.pickPhoto()).toEqual({
      file: { uri: "file:///a", name: "photo", type: "image/jpeg" },
      byteCount: null,
    });
  });

  test("requests re-encoding, since the server cannot decode HEIC", async () => {
    mockPickedAsset({ uri: "file:///a.jpg" });

    await photoPicker.pickPhoto();

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        allowsEditing: true,
        quality: 0.8,
        preferredAssetRepresentationMode: "compatible",
      }),
    );
  });
});

describe("screenPrivacy", () => {
  test("enable uses the platform's app switcher protection only", async () => {
    await screenPrivacy.enable();

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
  });

  test("disable reverts the same protection", async () => {
    await screenPrivacy.disable();

    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
  });
});

describe("sharing", () => {
  const DOWNLOAD = {
    url: "https://nods.example.com/export",
    headers: { Authorization: "Bearer token" },
    fileName: "feed.csv",
    mimeType: "text/csv",
  };

  test.each([
    [Share.sharedAction, true],
    [Share.dismissedAction, false],
  ])("shareText converts %s to %s", async (action, expected) => {
    jest.spyOn(Share, "share").mockResolvedValue({ action });

    expect(await sharing.shareText("message")).toBe(expected);
  });

  test("shareDownload overwrites the cached file and shares it", async () => {
    await sharing.shareDownload(DOWNLOAD);

    expect(File.downloadFileAsync).toHaveBeenCalledWith(DOWNLOAD.url, expect.any(File), {
      headers: DOWNLOAD.headers,
      idempotent: true,
    });
    expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///cache/downloads/feed.csv", {
      mimeType: "text/csv",
    });
  });

  test("shareDownload rejects without a share sheet when the download fails", async () => {
    File.downloadFileAsync.mockRejectedValue(new Error("Unable to download: status 404"));

    await expect(sharing.shareDownload(DOWNLOAD)).rejects.toThrow("status 404");
    expect(Sharing.shareAsync).not.toHaveBeenCalled();
  });
});

test("fileCache deletes the downloads and clears the image cache", async () => {
  const deleteDirectory = jest.spyOn(Directory.prototype, "delete");

  await fileCache.clear();

  expect(deleteDirectory.mock.contexts).toMatchObject([{ uri: "file:///cache/downloads" }]);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test("wallet opens the pass URL on iOS and shares the pass file on Android", async () => {
  const passUrl = "https://nods.example.com/card.pkpass";
  const sharedFile = [
    "file:///cache/downloads/nods-card.pkpass",
    { mimeType: "application/vnd.apple.pkpass" },
  ];

  await wallet.addPass(passUrl);

  expect(Linking.openURL.mock.calls).toEqual(IS_IOS ? [[passUrl]] : []);
  expect(Sharing.shareAsync.mock.calls).toEqual(IS_IOS ? [] : [sharedFile]);
});

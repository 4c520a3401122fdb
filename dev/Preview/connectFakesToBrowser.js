async function downloadFile({ url, headers, fileName }) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Download of url=${url} returned status=${response.status}`);

  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("change", () => resolve(input.files[0]));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

/** Gives the fakes that only record their calls a visible effect, for a person using the preview. */
export function connectFakesToBrowser({ links, photoPicker, sharing, wallet }) {
  links.openUrl = async (url) => void window.open(url);
  sharing.shareText = async (message) => window.prompt("Share sheet", message) !== null;
  sharing.shareDownload = downloadFile;
  wallet.addPass = (url) => downloadFile({ url, fileName: "nods-card.pkpass" });

  const pickPresetPhoto = photoPicker.pickPhoto.bind(photoPicker);
  photoPicker.pickPhoto = async () => {
    photoPicker.file ??= await chooseFile();
    const photo = await pickPresetPhoto();
    photoPicker.file = null;
    return photo;
  };
}

/** Assigns `fields` to one fake adapter, for example `configureFake(page, "camera", {...})`. */
function configureFake(page, adapterName, fields) {
  return page.evaluate(
    ([name, values]) => void Object.assign(window.nodsAdapters[name], values),
    [adapterName, fields],
  );
}

/** `settings` has `biometricDevice` or `biometricResult`, and also applies after a reload. */
function configureBiometrics(page, settings) {
  return page.evaluate((changes) => {
    const currentSettings = Object.assign(window.nodsAdapters.biometrics.settings, changes);
    localStorage.setItem("devSettings", JSON.stringify(currentSettings));
  }, settings);
}

/** Makes the fake picker return a drawn portrait, as a JPEG. */
function presetPhoto(page) {
  return page.evaluate(async () => {
    const canvas = new OffscreenCanvas(600, 600);
    const context = canvas.getContext("2d");
    const discs = [
      ["#F4B860", 300, 500],
      ["#0B7A53", 640, 240],
      ["#8A5A3C", 250, 120],
    ];
    for (const [fillStyle, centerY, radius] of discs) {
      context.fillStyle = fillStyle;
      context.beginPath();
      context.arc(300, centerY, radius, 0, 2 * Math.PI);
      context.fill();
    }
    window.nodsAdapters.photoPicker.file = await canvas.convertToBlob({ type: "image/jpeg" });
  });
}

const emitCameraFrame = (page, text) =>
  page.evaluate((value) => window.nodsAdapters.camera.emitFrame(value), text);

const tapNotification = (page, notification) =>
  page.evaluate((value) => window.nodsAdapters.pushGateway.tapNotification(value), notification);

module.exports = {
  configureBiometrics,
  configureFake,
  emitCameraFrame,
  presetPhoto,
  tapNotification,
};

import { useState } from "react";

import SectionTitle from "../../Src/Components/SectionTitle/SectionTitle";
import TextField from "../../Src/Components/TextField/TextField";
import ChipRow from "./ChipRow";

const FRAME_COUNT = 10;
const BACKGROUND_DURATION_MS = 120_000;

const SAMPLE_NOTIFICATION = {
  title: "Bo asks for 10N",
  message: "Descaled the coffee machine",
  data: { kind: "request_received" },
};

/** One-off events from the system. Each closes the panel, so that its effect is visible. */
export default function EventSection({ adapters, hasFakeDevice, onClose }) {
  const { appState, camera, clock, links, photoPicker, pushGateway } = adapters;
  const [text, setText] = useState("");

  const actions = {
    openLink: () => links.receiveUrl(text.trim()),
    scanCode: () => {
      for (let index = 0; index < FRAME_COUNT; index += 1) camera.emitFrame(text.trim());
    },
    receiveNotification: () => pushGateway.receiveNotification(SAMPLE_NOTIFICATION),
    tapNotification: () => pushGateway.tapNotification(SAMPLE_NOTIFICATION),
    enterBackground: () => {
      appState.changeState("background");
      clock.advance(BACKGROUND_DURATION_MS);
      appState.changeState("active");
    },
    presetInvalidPhoto: () => {
      Object.assign(photoPicker, { file: new Blob(["not an image"]) });
    },
  };

  function runAction(actionName) {
    onClose();
    actions[actionName]();
  }

  return (
    <>
      <SectionTitle title="Link or QR code" />
      <TextField
        label="Link"
        hideLabel
        placeholder="nods://invite/…"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <ChipRow
        labels={{ openLink: "Open link", ...(hasFakeDevice && { scanCode: "Show to camera" }) }}
        onSelect={runAction}
      />
      <ChipRow
        title="Events"
        labels={{
          receiveNotification: "Receive a notification",
          tapNotification: "Tap a notification",
          ...(hasFakeDevice && {
            enterBackground: "2 minutes in the background",
            presetInvalidPhoto: "Next photo is not an image",
          }),
        }}
        onSelect={runAction}
      />
    </>
  );
}

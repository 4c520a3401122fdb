import Dialog from "../../../Components/Dialog/Dialog";

const ERROR_TITLES = { pass: "Couldn’t add your card", image: "Couldn’t share your card" };

/** Shows why the last job of `useCardExport` failed, and offers the way on. */
export default function CardExportDialog({ cardExport }) {
  const { failedJob, exportCard, dismissFailure } = cardExport;
  if (!failedJob) return null;

  if (failedJob.isPassUnsupported) {
    return (
      <Dialog
        visible
        icon="image-outline"
        title="Keep it as a picture"
        message="Wallet cards aren’t set up for this Nods service. A picture has the same QR code, but its balances won’t update."
        confirmLabel="Share as a picture"
        cancelLabel="Not now"
        onConfirm={() => exportCard({ groupId: failedJob.groupId, format: "image" })}
        onCancel={dismissFailure}
      />
    );
  }

  return (
    <Dialog
      visible
      icon="alert-circle-outline"
      title={ERROR_TITLES[failedJob.format]}
      message={failedJob.errorMessage}
      confirmLabel="Retry"
      onConfirm={() => exportCard(failedJob)}
      onCancel={dismissFailure}
    />
  );
}

import Button from "../../../Components/Button/Button";
import { useIsOnline } from "../../../Hooks/Shared/useIsOnline";

/** A Button whose action calls the server. Offline, it is disabled and its label says why. */
export default function OnlineButton(buttonProps) {
  if (useIsOnline()) return <Button {...buttonProps} />;

  return (
    <Button
      {...buttonProps}
      label="Needs a connection"
      icon={buttonProps.icon && "cloud-off-outline"}
      disabled
    />
  );
}

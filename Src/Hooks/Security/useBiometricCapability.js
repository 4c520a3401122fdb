import { useAdapters } from "../Shared/useAdapters";
import { useDeviceValue } from "../Shared/useDeviceValue";

/** Returns the result of `biometrics.getCapability`, or undefined until it is read. */
export function useBiometricCapability() {
  const [capability] = useDeviceValue(useAdapters().biometrics.getCapability);
  return capability;
}

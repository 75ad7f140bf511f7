import { useEffect, useState } from "react";

import { biometrics } from "./platform/keystore";

export function useBiometricSupport(): boolean {
    const [supported, setSupported] = useState(false);
    useEffect(() => void biometrics.isAvailable().then(setSupported), []);
    return supported;
}

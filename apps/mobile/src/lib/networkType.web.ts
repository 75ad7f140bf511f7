interface NetworkInformation {
    saveData?: boolean;
    type?: string;
}

/** expo-network gives no type in a browser. Only some phones' browsers tell it, so any other counts as on Wi-Fi. */
export function isUnmeteredType(): boolean {
    const { connection } = navigator as { connection?: NetworkInformation };
    return connection?.type !== "cellular" && !connection?.saveData;
}

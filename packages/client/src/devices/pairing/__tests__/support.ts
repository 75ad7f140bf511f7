import { PASSCODE, until } from "@ecmw/testkit";

export const reach = (side, step) =>
    until(() => side.state.step === step && side.state);

export const copyReaches = (phone, step) =>
    until(() =>
        phone.account.historyCopies.all.find((copy) => copy.step === step),
    );

export async function showCode(old) {
    const host = old.account.devices.startPairing();
    return { host, code: (await reach(host, "code")).code };
}

export async function compareDigits(old, fresh) {
    const { code, host } = await showCode(old);
    const guest = fresh.client.pair(code);
    await Promise.all([reach(host, "compare"), reach(guest, "compare")]);
    return { code, guest, host };
}

export async function approveAndSetUp({ guest, host }) {
    await host.approve(PASSCODE);
    await reach(guest, "approved");
    await guest.setUp(PASSCODE);
}

function setBlocked({ device, peer }, isBlocked) {
    device.person.lastBlocks.set(peer, isBlocked);
    return device.account.contacts.setBlocked(peer.key, isBlocked);
}

/** Whether the person last chose to block the peer, or this device still shows that. */
function mayBlock(device, peer) {
    return (
        device.person.lastBlocks.get(peer) ||
        (device.isUnlocked && device.blocks(peer))
    );
}

export async function unblockForGood(on) {
    if (mayBlock(on.device, on.peer)) await setBlocked(on, false);
}

/** A message that is on its way while any device of its recipient blocks the sender may be dropped. */
export function noteBlocks(model) {
    for (const act of model.acts.values())
        if (
            act.from !== act.to &&
            !act.hasArrived &&
            act.to.devices.some((device) => mayBlock(device, act.from))
        )
            act.mayBeBlocked = true;
}

/** One that has come to every device while it blocked the sender must never show. */
export function noteIfBlocked(act) {
    act.isBlocked = act.to.devices.every(
        (device) =>
            device.isUnlocked &&
            device.isOnline &&
            device.blocks(act.from) &&
            act.storedFor.has(device.id),
    );
}

export const BLOCK_MOVES = {
    block: [2, (on) => setBlocked(on, true)],
    unblock: [
        3,
        ({ device }) => {
            const peer = device.person.contacts.find((one) =>
                device.blocks(one),
            );
            return peer && setBlocked({ device, peer }, false);
        },
    ],
};

import { type Phone, until, type World } from "@ecmw/testkit";

/** Ann, and contacts of hers with these names. */
export async function annAnd(
    world: World,
    ...names: string[]
): Promise<Phone[]> {
    const ann = await world.newPerson({ name: "Ann" });
    const people = [ann];
    for (const name of names) {
        const person = await world.newPerson({ name });
        await world.befriend(ann, person);
        people.push(person);
    }
    return people;
}

export function createGroup(owner: Phone, invitees: Phone[], name = "Us") {
    const keys = invitees.map(({ chatKey }) => chatKey);
    return owner.account.groups.create(name, keys);
}

export function requestOf(phone: Phone) {
    return until(() => phone.account.groups.requests()[0]);
}

export function joined(phone: Phone, id: string) {
    return until(
        () => phone.account.communities.detail(id)?.status === "member",
    );
}

export async function accept(phone: Phone): Promise<void> {
    const { groupId, key } = await requestOf(phone);
    await phone.account.groups.accept(key);
    await joined(phone, groupId);
}

export function problemOf(phone: Phone) {
    return until(() => phone.account.groups.requests()[0]?.problem);
}

export function inviteStates(owner: Phone): string[] {
    return owner.account.groups.invitees().map(({ state }) => state);
}

export function allInvited(owner: Phone, count: number) {
    return until(
        () =>
            inviteStates(owner).join() === Array(count).fill("invited").join(),
    );
}

export function reads(phone: Phone, conversationId: string, text: string) {
    return until(async () =>
        (await phone.texts(conversationId)).includes(text),
    );
}

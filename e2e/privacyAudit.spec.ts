import { tiesInTraffic } from "../audit/checks/connections.ts";
import { filesIn } from "../audit/evidence.ts";
import { Markers } from "../audit/markers.ts";
import { findSecrets, hexSecret, secret } from "../audit/search.ts";
import { ownerMark, startWiretap } from "../audit/stage/wiretap.ts";
import {
    createCommunity,
    inviteLink,
    joinCommunity,
    openChannel,
} from "./communities/steps.ts";
import {
    accountValues,
    communityValues,
    storageOf,
    watchTraffic,
} from "./privacy/evidence.ts";
import { expect, test } from "./support/index.ts";
import { photoWithMetadata } from "./support/photo.ts";

test.slow();

/** Every JPEG that the app makes starts with these bytes. */
const JPEG_START = Buffer.from("ffd8ffe000104a464946", "hex");

test("the screens leave nothing readable in storage or traffic, and ask no other host", async ({
    newPerson,
    stack,
}) => {
    const markers = new Markers();
    const { mark } = markers;
    await using tap = await startWiretap(stack.url);
    const names = ["Ana", "Ben"];
    const people = [];
    for (const name of names)
        people.push(await newPerson({ userAgent: ownerMark(name) }, tap.url));
    const [ana, ben] = people;
    const traffic = people.map(watchTraffic);
    for (const [index, person] of people.entries()) {
        await person.restart({ unlock: false });
        await person.createIdentity();
        await person.setDisplayName(mark(`name ${index}`));
    }
    const chatKeys = [await ana.chatKey(), await ben.chatKey()];
    const photo = await photoWithMetadata(ana);

    await ana.startChat(chatKeys[1], { nickname: mark("a nickname") });
    await ana.send(`https://${mark("a link")}.example/`);
    await ben.openChat(mark("a link"));
    await ben.press("Accept");
    await ana.press("Attach");
    await ana.chooseFile("Photo", photo);
    await ana.send(mark("a caption"));
    await expect(ben.button("View photo")).toBeVisible();
    await ben.field("Message").fill(mark("a draft"));
    await ben.tab("Chats");
    await ben.press("Search");
    await ben.field("Search for").fill(mark("a caption"));
    await expect(ben.page.getByTestId("search-hit")).toBeVisible();

    await createCommunity(ana, mark("a community"), {
        description: mark("a description"),
        image: photo,
    });
    await joinCommunity(ben, await inviteLink(ana));
    await Promise.all(people.map((person) => openChannel(person)));
    await ben.send(mark("a post"));
    await expect(ana.message(mark("a post"))).toBeVisible();

    await ana.tab("Wallet");
    await ana.press("Get test funds");
    await expect(ana.text(/\b1 ETH/).first()).toBeVisible();
    await ana.press("Receive");
    const address = await ana.page
        .getByTestId("wallet-address")
        .filter({ visible: true })
        .innerText();

    const contents = [
        ...markers.all,
        secret("a phrase", ana.phrase, ben.phrase),
        secret("a picture", JPEG_START),
    ];
    const wallet = hexSecret("a wallet address", address);
    for (const [index, person] of people.entries()) {
        const { hosts, places } = traffic[index];
        expect([...hosts]).toEqual([new URL(tap.url).host]);
        expect(new Set(places.map(({ name }) => name))).toEqual(
            new Set(["a frame", "a request"]),
        );
        expect(findSecrets(contents, places)).toEqual([]);

        const storage = await storageOf(person, tap.url);
        expect(storage.unread).toEqual([]);
        const sought = [
            ...contents,
            wallet,
            hexSecret("a chat key", ...chatKeys),
            secret("the database", "SQLite format 3"),
        ];
        expect(findSecrets(sought, storage.places)).toEqual([
            "the database shows in a file",
        ]);
    }
    const subjects = [
        { ...wallet, kind: "wallet" },
        {
            ...hexSecret("the community", ...communityValues(stack)),
            kind: "community",
        },
        ...names.map((name, index) => ({
            ...hexSecret(
                `${name}'s account`,
                ...accountValues(stack, chatKeys[index]),
            ),
            kind: "account",
        })),
    ];
    const { connections } = tap;
    expect(tiesInTraffic({ connections, subjects })).toEqual([]);
    // With the answer key swapped, each account's socket holds a recipient.
    const swapped = connections.map((each) => ({
        ...each,
        owner: each.owner === "Ana" ? "Ben" : "Ana",
    }));
    expect(tiesInTraffic({ connections: swapped, subjects })).toContain(
        "Ben's account shows on Ana's account's socket",
    );
    for (const subject of subjects)
        expect(
            findSecrets(
                [subject],
                connections.flatMap(({ places }) => places),
            ),
        ).not.toEqual([]);

    const serverFiles = filesIn("the server's", stack.dataDir, "server/**");
    expect(serverFiles).not.toEqual([]);
    expect(findSecrets([...contents, wallet], serverFiles)).toEqual([]);
});

test("a leak planted in the page is found", async ({ newPerson, stack }) => {
    const markers = new Markers();
    const ana = await newPerson({ bypassCSP: true });
    const { hosts, places } = watchTraffic(ana);
    await ana.context.route("https://tracker.example/**", (route) =>
        route.fulfill({ body: "" }),
    );
    await ana.page.evaluate(async (word) => {
        localStorage.setItem("draft", word);
        const folder = await navigator.storage.getDirectory();
        const file = await folder.getFileHandle("cache", { create: true });
        await new Blob([btoa(word)])
            .stream()
            .pipeTo(await file.createWritable());
        await caches.open("pictures");
        await fetch("https://tracker.example/", {
            body: word,
            method: "POST",
            mode: "no-cors",
        });
    }, markers.mark("a draft"));

    expect(hosts).toContain("tracker.example");
    const storage = await storageOf(ana, stack.url);
    expect(storage.unread).toEqual(["pictures"]);
    expect(findSecrets(markers.all, [...places, ...storage.places])).toEqual([
        "a draft shows in a request",
        "a draft shows in localStorage",
        "a draft shows in a file",
    ]);
});

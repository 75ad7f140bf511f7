import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
    press,
    restoreIdentity,
    startApp,
    type,
} from "../../../__tests__/support/app";
import { phone } from "../../../__tests__/support/phone";

export const WALLET = "0x9858EfFD232B4033E47d90003D41EC34EcaEda94";
export const A = "https://a.test";
export const B = "https://b.test";

export const nativeProps = () =>
    screen.getByTestId("web-view", { includeHiddenElements: true }).props;
export const callsTo = (name) =>
    phone.webViewCalls
        .filter(([called]) => called === name)
        .map((call) => call.slice(1));
export const addressShown = () =>
    screen.getByLabelText("Address bar").props.value;

export const emit = (name, nativeEvent) =>
    act(async () =>
        nativeProps()[name]({
            nativeEvent,
            persist() {},
            isDefaultPrevented: () => false,
        }),
    );
export const commit = (url, more) =>
    emit("onLoadingStart", {
        url,
        title: "",
        canGoBack: false,
        canGoForward: false,
        ...more,
    });

export function ask(url, method, params, frame = { isTopFrame: true }) {
    const data = JSON.stringify({
        ecmw: 1,
        page: url,
        type: "request",
        id: 1,
        method,
        params,
    });
    return emit("onMessage", { data, url, ...frame });
}

/** The messages that a page of this origin gets, were every injected script to run in it. */
export function messagesAt(origin, kind) {
    const heard = [];
    for (const [script] of callsTo("injectJavaScript"))
        new Function("location", "dispatchEvent", "MessageEvent", script)(
            { origin },
            (event) => heard.push(JSON.parse(event.data)),
            function (_, init) {
                return init;
            },
        );
    return heard.filter((message) => message.type === kind);
}

export const repliesAt = (origin) => messagesAt(origin, "reply");

export async function mayLoad(url, isTopFrame = true) {
    await emit("onShouldStartLoadWithRequest", {
        url,
        lockIdentifier: 1,
        isTopFrame,
    });
    return callsTo("shouldStart").at(-1)[0];
}

export async function open(address) {
    await type("Address bar", address);
    await fireEvent(screen.getByLabelText("Address bar"), "submitEditing");
    await commit(nativeProps().newSource.uri);
}

export async function browse(address) {
    await startApp();
    await restoreIdentity();
    await press("Browser", "tab");
    await open(address);
}

export async function approve() {
    await waitFor(() =>
        expect(screen.getByRole("button", { name: "Approve" })).toBeEnabled(),
    );
    await press("Approve");
}

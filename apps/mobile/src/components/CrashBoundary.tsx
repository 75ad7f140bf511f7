import type { ReactNode } from "react";

import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { Screen } from "./Screen";
import { ErrorState } from "./States";

/** The error's own text stays off the screen, since it could quote a message or a key. */
function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
    return (
        <Screen grid>
            <ErrorState
                message="Your messages and keys are safe, and no report was sent."
                onRetry={() => resetErrorBoundary()}
                title="This screen ran into a fault"
            />
        </Screen>
    );
}

/** Without it, a screen that fails to draw ends the app on a phone, and leaves a blank page on the web. */
export function CrashBoundary({
    children,
}: {
    children: ReactNode;
}): ReactNode {
    return (
        <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
    );
}

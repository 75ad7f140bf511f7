import type { ComponentProps } from "react";

import type { MessageBodies } from "../../chats/seams";

export type BodyProps = ComponentProps<NonNullable<MessageBodies[string]>>;

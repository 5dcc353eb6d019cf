import type { components } from "./generated/schema";

/** The server's request and response bodies, by name. */
export type ApiSchemas = components["schemas"];

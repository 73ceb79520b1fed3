import { INITIAL_SCHEMA } from "./001InitialSchema";

/** Append-only. The script at index n upgrades `user_version` from n to n + 1. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

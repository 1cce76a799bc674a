import type { Screen } from "@rezmote/protocol";

import type { ClientSummary } from "../control/controlRequests";
import { formatShortClientId } from "./formatting";
import { formatName } from "./terminal";

const MIN_ID_PREFIX_LENGTH = 4;

/** Ignores letter case, runs of spaces and the curly apostrophe that phones put in their names. */
function normalizeName(name: string): string {
    return name.normalize("NFKC").trim().replace(/\s+/g, " ").replaceAll("’", "'").toLowerCase();
}

/** Returns the items that match the first predicate that any item matches. */
export function filterByFirstMatch<Item>(
    items: Item[],
    predicates: ((item: Item, index: number) => boolean)[],
): Item[] {
    return predicates.map((predicate) => items.filter(predicate)).find((matches) => matches.length > 0) ?? [];
}

/** Finds a screen by id, by its number in `list`, as `main`, or by its name or a part of it. */
export function findScreen(screens: Screen[], text: string): Screen {
    const query = normalizeName(text);
    const isNumber = /^\d+$/.test(query);
    const matches = filterByFirstMatch(screens, [
        ({ id }) => id.toLowerCase() === query,
        (_screen, index) => isNumber && index + 1 === Number(query),
        ({ name }) => normalizeName(name) === query,
        ({ isMain }) => isMain && query === "main",
        ({ name }) => query !== "" && !isNumber && normalizeName(name).includes(query),
    ]);
    if (matches.length === 1) return matches[0]!;

    const formatChoices = (choices: Screen[]): string =>
        choices.map((screen) => `${screens.indexOf(screen) + 1} (${formatName(screen.name)})`).join(", ");
    if (matches.length > 1) throw new Error(`"${text}" matches several screens. Choose ${formatChoices(matches)}.`);
    throw new Error(`Screen not connected: "${text}". The screens are: ${formatChoices(screens) || "none"}.`);
}

/** Finds a phone by its id, the start of its id, or its whole name. */
export function findClient(clients: ClientSummary[], text: string): ClientSummary {
    const query = normalizeName(text);
    const matches = filterByFirstMatch(clients, [
        ({ clientId }) => clientId.toLowerCase() === query,
        // One predicate for both, so that a phone named after the start of another's id is ambiguous, not chosen.
        ({ clientId, name }) =>
            normalizeName(name) === query ||
            (query.length >= MIN_ID_PREFIX_LENGTH && clientId.toLowerCase().startsWith(query)),
    ]);
    if (matches.length === 1) return matches[0]!;
    if (matches.length === 0) throw new Error(`No paired phone is "${text}". See: npm run helper -- list-clients`);
    throw new Error(`"${text}" matches several phones. Choose by id: ${matches.map(formatShortClientId).join(", ")}.`);
}

const TOKEN_PATTERN = /'(?:[^'\\]|\\.)*'|"(?:[^"\\]|\\.)*"|@\S+|[-+.\w]+|\S/g;
const TYPE_ANNOTATION = /^(@.*|byte|u?int(16|32|64)|double|boolean|string|objectpath)$/;

/** Parses the text that `gdbus call` prints into the plain values that `dbus-native` gives for the same reply. */
export function parseGvariantText(text: string): unknown {
    const tokens = [...text.matchAll(TOKEN_PATTERN)]
        .map(([token]) => token)
        .filter((token) => token !== "," && token !== ":" && !TYPE_ANNOTATION.test(token))
        .reverse();

    function parseUntil(closingToken: string): unknown[] {
        const values = [];
        while (tokens.at(-1) !== closingToken) values.push(parseValue());
        tokens.pop();
        return values;
    }

    function parseValue(): unknown {
        const token = tokens.pop();
        if (token === undefined) throw new Error("GVariant text ends inside a container");
        if (token === "(") return parseUntil(")");
        if (token === "[") return parseUntil("]");
        if (token === "<") return parseUntil(">")[0];
        if (token === "{") {
            const values = parseUntil("}");
            return Object.fromEntries(
                values.flatMap((key, index) => (index % 2 === 0 ? [[key, values[index + 1]]] : [])),
            );
        }
        if (/^['"]/.test(token)) return token.slice(1, -1).replace(/\\(.)/g, "$1");
        return token === "true" || token === "false" ? token === "true" : Number(token);
    }

    return parseValue();
}

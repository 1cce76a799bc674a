import { PAIRING_CODE_LENGTH } from "@rezmote/protocol";
import * as z from "zod";

import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from "@/constants/limits";
import { normalizeTypedText, normalizeWhitespace, splitCharacters } from "@/lib/text";
import type { Endpoint } from "@/types/adapters";

import { parseTypedAddress } from "./typedAddress";

/** Bounds the UTF-16 length too, since one character can carry any number of combining marks. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .overwrite(normalizeWhitespace)
        .refine(
            (text) =>
                text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && splitCharacters(text).length <= maxLength,
            `Use ${maxLength} characters or fewer`,
        );
}

/** An empty name restores the default. */
export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH);
export const requiredNameSchema = optionalNameSchema.min(1, "Enter a name");

/** An empty label restores the default. */
export const labelFormSchema = z.object({ customLabel: createTextSchema(MAX_LABEL_LENGTH) });

/**
 * Returns the code after the input's text changed from `previousCode` to `text`. Only digits count, so a pasted
 * "123 456" or "123-456" works. A pasted code, or a digit typed after a rejected code, replaces what was there.
 * A longer paste is kept whole, so that validation refuses it.
 */
export function getTypedCode(previousCode: string, text: string, wasRejected: boolean): string {
    const digits = normalizeTypedText(text).replace(/\D/g, "");
    const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : "";
    if (digits.length <= PAIRING_CODE_LENGTH || addedDigits === "") return digits;
    if (wasRejected || addedDigits.length >= PAIRING_CODE_LENGTH) return addedDigits;
    return addedDigits.length === 1 ? previousCode : digits;
}

export const codeFormSchema = z.object({
    code: z.string().length(PAIRING_CODE_LENGTH, `The code has ${PAIRING_CODE_LENGTH} digits`),
});

export interface AddressFormValues {
    address: string;
    port: string;
}

export function createAddressFormSchema(
    discoveredAddresses: readonly string[],
): z.ZodType<Endpoint, AddressFormValues> {
    return z.object({ address: z.string(), port: z.string() }).transform((values, context) => {
        const result = parseTypedAddress(values, discoveredAddresses);
        if ("endpoint" in result) return result.endpoint;
        context.addIssue({ code: "custom", path: [result.field], message: result.message });
        return z.NEVER;
    });
}

export interface PresetFormValues {
    name: string;
    screenIds: string[];
}

export function createPresetFormSchema(
    usedNames: readonly string[],
    listedScreenIds: readonly string[],
): z.ZodType<PresetFormValues, PresetFormValues> {
    const isUnused = (name: string): boolean => usedNames.every((used) => used.toLowerCase() !== name.toLowerCase());
    return z.object({
        name: createTextSchema(MAX_LABEL_LENGTH)
            .min(1, "Enter a name")
            .refine(isUnused, "Another preset has this name"),
        screenIds: z
            .array(z.string())
            .refine((ids) => ids.some((id) => listedScreenIds.includes(id)), "Choose at least one screen"),
    });
}

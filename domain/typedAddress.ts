import { DEFAULT_PORT, isLocalAddress, isLocalHostName } from "@rezmote/protocol";
import ipaddr from "ipaddr.js";

import { normalizeTypedText } from "@/lib/text";
import type { Endpoint } from "@/types/adapters";

export type TypedAddressResult = { endpoint: Endpoint } | { field: "address" | "port"; message: string };

const MAX_ADDRESS_LENGTH = 280;
const DNS_LABEL_PATTERN = /^\w([\w-]{0,61}\w)?$/;
/** Another scheme, a path, or an IPv6 zone id, which the WebSocket URL parser on Android rejects. */
const UNSUPPORTED_CHARACTER_PATTERN = /[/%]/;

const INVALID_ADDRESS_MESSAGE = "Enter an address like 192.168.1.24 or desktop.local";
const INVALID_PORT_MESSAGE = "Enter a port from 1 to 65535";
const NOT_LOCAL_MESSAGE = "This address is outside the local network";

export function formatEndpoint({ address, port }: Endpoint): string {
    if (port === DEFAULT_PORT) return address;
    return address.includes(":") ? `[${address}]:${port}` : `${address}:${port}`;
}

export function isSameEndpoint(left: Endpoint, right: Endpoint): boolean {
    return left.address === right.address && left.port === right.port;
}

/** An unbracketed text with two or more colons is an IPv6 address without a port. */
function splitHostAndPort(text: string): { host: string; portText: string } {
    const match = /^\[(.*)\](?::(.*))?$/.exec(text) ?? /^([^:]*):([^:]*)$/.exec(text);
    return { host: (match?.[1] ?? text).trim().replace(/\.$/, ""), portText: match?.[2]?.trim() ?? "" };
}

function parsePort(portText: string): number | null {
    const port = Number(portText);
    return /^\d+$/.test(portText) && port >= 1 && port <= 65535 ? port : null;
}

/** Returns the canonical form of an IP address, or null. Leading zeros are padding, as routers print them, not octal. */
function parseIpAddress(host: string): string | null {
    if (ipaddr.IPv6.isValid(host)) return ipaddr.process(host).toString();
    const decimalHost = host.replace(/\s*\.\s*/g, ".").replace(/\b0+(?=\d)/g, "");
    return ipaddr.IPv4.isValidFourPartDecimal(decimalHost) ? decimalHost : null;
}

/** URL parsers read a name that ends in a number as an IPv4 address, so that is not a host name. */
function isHostName(host: string): boolean {
    return host.split(".").every((label) => DNS_LABEL_PATTERN.test(label)) && !/(^|\.)(\d+|0x[\da-f]*)$/.test(host);
}

/** A public IP address is accepted only if it is among `discoveredAddresses`. */
export function parseTypedAddress(
    typed: { address: string; port: string },
    discoveredAddresses: readonly string[],
): TypedAddressResult {
    if (typed.address.length > MAX_ADDRESS_LENGTH) return { field: "address", message: "This address is too long" };
    const text = normalizeTypedText(typed.address)
        .trim()
        .toLowerCase()
        .replace(/^(ws|http):\/\//, "")
        .replace(/\/$/, "")
        .replace(/[,。\u066B]/g, ".");
    if (text === "") return { field: "address", message: "Enter the address that the helper shows" };
    if (UNSUPPORTED_CHARACTER_PATTERN.test(text)) return { field: "address", message: INVALID_ADDRESS_MESSAGE };

    const { host, portText: embeddedPortText } = splitHostAndPort(text);
    const portFieldText = normalizeTypedText(typed.port).trim();
    const port = parsePort(embeddedPortText || portFieldText || String(DEFAULT_PORT));
    const ipAddress = parseIpAddress(host);

    if (ipAddress === null && !isHostName(host)) return { field: "address", message: INVALID_ADDRESS_MESSAGE };
    const isLocal = ipAddress
        ? isLocalAddress(ipAddress) || discoveredAddresses.includes(ipAddress)
        : isLocalHostName(host);
    if (!isLocal) return { field: "address", message: NOT_LOCAL_MESSAGE };
    if (port === null) return { field: embeddedPortText ? "address" : "port", message: INVALID_PORT_MESSAGE };
    if (portFieldText && parsePort(portFieldText) !== port) {
        return { field: "port", message: `The address already says port ${port}` };
    }
    return { endpoint: { address: ipAddress ?? host, port } };
}

import { networkInterfaces } from "node:os";

import ipaddr from "ipaddr.js";

import { getErrorCode } from "../errors";

export function isWildcardAddress(address: string): boolean {
    return address === "::" || address === "0.0.0.0";
}

export function isLoopbackAddress(address: string): boolean {
    return ipaddr.isValid(address) && ipaddr.process(address).range() === "loopback";
}

/** The addresses that a person can type on a phone to reach a server bound to `address`. */
export function listTypeableAddresses(address: string): string[] {
    if (!isWildcardAddress(address)) return [address];
    const entries = Object.values(networkInterfaces()).flatMap((interfaceEntries = []) => interfaceEntries);
    const externalEntries = entries.filter(({ internal, scopeid }) => !internal && !scopeid);
    const ipv4Entries = externalEntries.filter(({ family }) => family === "IPv4");
    return (ipv4Entries.length > 0 ? ipv4Entries : externalEntries).map((entry) => entry.address);
}

/** Replaces a system error from `listen` with one that names the cause and the option to change. */
export function explainListenError(error: unknown, host: string | undefined, port: number): unknown {
    switch (getErrorCode(error)) {
        case "EADDRINUSE":
            return new Error(
                `Port ${port} is already in use. Stop the program using it or choose another with --port.`,
            );
        case "EACCES":
            return new Error(`This user may not open port ${port}. Choose another with --port.`);
        case "EADDRNOTAVAIL":
        case "ENOTFOUND":
        case "EAI_AGAIN":
            return new Error(`--host ${host} is not an address of this computer.`);
        default:
            return error;
    }
}

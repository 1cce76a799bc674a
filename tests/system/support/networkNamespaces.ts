import { randomBytes } from "node:crypto";

import { runTool } from "./session";

export interface NetworkHost {
    address: string;
    /** The prefix that runs a command on this host. */
    wrapperCommand: string[];
    runIp(commandLine: string): Promise<string>;
}

export interface PrivateNetwork {
    computer: NetworkHost;
    phone: NetworkHost;
    remove(): Promise<void>;
}

function runIp(commandLine: string): Promise<string> {
    return runTool({ PATH: process.env.PATH ?? "" }, "ip", ...commandLine.split(" "));
}

/** Two new network namespaces whose `eth0` interfaces are joined to each other and to nothing else. Needs root. */
export async function createPrivateNetwork(): Promise<PrivateNetwork> {
    const suffix = randomBytes(4).toString("hex");
    const computerName = `rezmote-computer-${suffix}`;
    const phoneName = `rezmote-phone-${suffix}`;

    async function configureHost(name: string, address: string): Promise<NetworkHost> {
        const runHostIp = (commandLine: string) => runIp(`-netns ${name} ${commandLine}`);
        await runHostIp(`address add ${address}/24 dev eth0`);
        // Without an IPv6 link-local address, a resolver has exactly one address to report.
        await runHostIp("link set eth0 addrgenmode none");
        for (const device of ["lo", "eth0"]) await runHostIp(`link set ${device} up`);
        return { address, wrapperCommand: ["ip", "netns", "exec", name], runIp: runHostIp };
    }

    async function remove(): Promise<void> {
        await Promise.allSettled([computerName, phoneName].map((name) => runIp(`netns delete ${name}`)));
    }

    try {
        for (const name of [computerName, phoneName]) await runIp(`netns add ${name}`);
        await runIp(`link add eth0 netns ${computerName} type veth peer name eth0 netns ${phoneName}`);
        const computer = await configureHost(computerName, "192.168.77.1");
        return { computer, phone: await configureHost(phoneName, "192.168.77.2"), remove };
    } catch (error) {
        await remove();
        throw error;
    }
}

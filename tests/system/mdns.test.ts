import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { setUpHelperSuite } from "./support/helperSuite";
import { createPrivateNetwork } from "./support/networkNamespaces";
import { createSession, runTool, startSessionBus, waitUntil } from "./support/session";

const suite = setUpHelperSuite();

let network;
let session;
let browserOutput;

beforeAll(async () => {
    network = await createPrivateNetwork();
    session = await createSession();
    await startSessionBus(session);
    const configurationPath = path.join(session.directory, "avahi.conf");
    writeFileSync(configurationPath, "[server]\nhost-name=phone\nuse-ipv6=no\n[wide-area]\nenable-wide-area=no\n");
    // `ip netns exec` has its own mounts, so the private /run hides any Avahi daemon of this machine.
    const script = 'mount -t tmpfs tmpfs /run && exec avahi-daemon --no-drop-root --no-chroot --no-rlimits -f "$0"';
    const [command, ...wrapperArguments] = network.phone.wrapperCommand;
    session.startProcess(command, [...wrapperArguments, "sh", "-c", script, configurationPath]);
    await session.waitUntilReady(() => runTool(session.environment, "avahi-browse", "--terminate", "_rezmote._tcp"));
    const browser = session.startProcess(command, [
        ...wrapperArguments,
        "avahi-browse",
        "--resolve",
        "--parsable",
        "_rezmote._tcp",
    ]);
    browser.stdout.on("data", (chunk) => (browserOutput += chunk));
});

beforeEach(() => {
    browserOutput = "";
});

afterAll(async () => {
    await session?.stop();
    await network?.remove();
});

function startHelperOnComputer(networkArguments) {
    return suite.startHelper({ wrapperCommand: network.computer.wrapperCommand, networkArguments });
}

test.each([
    ["every interface", () => []],
    ["one address", () => ["--host", network.computer.address]],
])("avahi-browse resolves a helper on %s and sees it leave", async (_description, getArguments) => {
    const helper = await startHelperOnComputer(getArguments());
    const { helperId } = JSON.parse(readFileSync(path.join(helper.stateDirectory, "state.json"), "utf8"));

    const resolution = `;rezmote-${helperId.slice(0, 8)}.local;${network.computer.address};${helper.port};"id=${helperId}"`;
    await waitUntil(() => expect(browserOutput).toContain(resolution));

    await helper.stop();
    await waitUntil(() => expect(browserOutput).toMatch(/^-;eth0;IPv4;.*;_rezmote._tcp;local$/m));
    expect(helper.child.exitCode).toBe(0);
});

test("a peer is served from the computer's subnet and refused from a public address", async () => {
    const publicAddress = "203.0.113.9";
    await network.phone.runIp(`address add ${publicAddress}/32 dev eth0`);
    await network.computer.runIp(`route add ${publicAddress}/32 dev eth0`);
    const { port } = await startHelperOnComputer(["--no-advertise"]);

    function requestFrom(localAddress) {
        const options = JSON.stringify({ host: network.computer.address, port, localAddress });
        const script = `http.get(${options}, (r) => console.log(r.statusCode)).on("error", (e) => console.log(e.code))`;
        return runTool(session.environment, ...network.phone.wrapperCommand, process.execPath, "-e", script);
    }

    expect(await requestFrom(network.phone.address)).toBe("426\n");
    expect(await requestFrom(publicAddress)).toBe("ECONNRESET\n");
});

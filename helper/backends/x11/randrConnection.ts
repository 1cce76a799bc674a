import { createConnection, type Socket } from "node:net";

import type { Size } from "@rezmote/protocol";
import {
    type Callback,
    type Client,
    createClient,
    type Display,
    parseDisplay,
    type Randr,
    type ServerEvent,
} from "x11";

import { DisplayError } from "../../display/types";

export interface RandrConnection {
    client: Client;
    randr: Randr;
    rootWindow: number;
    maxScreenSize: Size;
    edidAtom: number;
    /** 0 unless the server knows XWayland's marker property. */
    emulationAtom: number;
    /** The X screen's physical size is derived from this, so that applications keep their DPI. */
    millimetresPerPixel: number;
    /** Sends one request. Requests made in the same turn of the event loop share one write and one round trip. */
    request<Reply>(send: (callback: Callback<Reply>) => void): Promise<Reply>;
}

const TCP_BASE_PORT = 6000;

/** The package would open the socket itself, but then it could not be closed while the handshake hangs. */
export function openDisplaySocket(display: string): Socket {
    const { host, displayNum } = parseDisplay(display);
    return host === "" || host === "unix"
        ? createConnection(`/tmp/.X11-unix/X${displayNum}`)
        : createConnection({ host, port: TCP_BASE_PORT + Number(displayNum), noDelay: true });
}

/** The package never calls back once the socket has closed, so the pending requests are rejected here. */
function createRequestFunction(socket: Socket): RandrConnection["request"] {
    const pendingRejections = new Set<(error: Error) => void>();
    const createClosedError = (): Error => new Error("the X server closed the connection");
    socket.on("close", () => pendingRejections.forEach((reject) => reject(createClosedError())));

    return (send) =>
        new Promise((resolve, reject) => {
            if (socket.destroyed) throw createClosedError();
            pendingRejections.add(reject);
            send((error, reply) => {
                pendingRejections.delete(reject);
                if (error) reject(error);
                else resolve(reply);
                return true;
            });
        });
}

/** Follows `xrandr --dpi`, but not the rounding to whole millimetres, which would accumulate over many changes. */
function trackPixelDensity(connection: RandrConnection, event: ServerEvent): void {
    const pixels = event.width + event.height;
    const millimetres = event.physWidth + event.physHeight;
    if (Math.abs(pixels * connection.millimetresPerPixel - millimetres) > 2) {
        connection.millimetresPerPixel = millimetres / pixels;
    }
}

/** Performs the X11 handshake on `socket`, and calls `onEvent` for each RandR event from then on. */
export async function connectToRandr(display: string, socket: Socket, onEvent: () => void): Promise<RandrConnection> {
    const request = createRequestFunction(socket);
    const { client, screens } = await request<{ client: Client; screens: Display["screen"] }>((callback) => {
        const newClient = createClient(
            // An explicit `auth: undefined` makes the package read Xauthority for a stream that it did not open.
            {
                display,
                stream: socket,
                auth: undefined,
                disableBigRequests: true,
                bufferRequests: { flushOnReply: false },
            },
            (error, setup) => callback(error, { client: newClient, screens: error ? [] : setup.screen }),
        );
        // Also receives the errors of requests without a reply, which the read-back of a change detects.
        newClient.on("error", (error: Error) => callback(error, { client: newClient, screens: [] }));
    }).catch((error: Error) => {
        throw new DisplayError(`Cannot connect to the X server ${display}: ${error.message.trim()}`, { cause: error });
    });

    const screen = screens[Number(client.screenNum)];
    if (!screen) throw new DisplayError(`The X server has no screen ${display}`);
    // The package's atom cache is shared by all connections, and is wrong for a restarted server.
    client.atoms = {};
    const [randr, edidAtom, emulationAtom] = await Promise.all([
        request<Randr>((callback) => client.require("randr", callback)),
        request<number>((callback) => client.InternAtom(false, "EDID", callback)),
        request<number>((callback) => client.InternAtom(true, "RANDR Emulation", callback)),
    ]);
    if (randr.major_version === 1 && randr.minor_version < 3) throw new DisplayError("The X server lacks RandR 1.3");
    const { maxWidth, maxHeight } = await request<{ maxWidth: number; maxHeight: number }>((callback) =>
        randr.GetScreenSizeRange(screen.root, callback),
    );

    const millimetresPerPixel = (screen.mm_width + screen.mm_height) / (screen.pixel_width + screen.pixel_height);
    const connection = {
        client,
        randr,
        rootWindow: screen.root,
        maxScreenSize: { width: maxWidth, height: maxHeight },
        edidAtom,
        emulationAtom,
        millimetresPerPixel,
        request,
    };
    client.on("event", (event: ServerEvent) => {
        if (event.name === "RRScreenChangeNotify") trackPixelDensity(connection, event);
        onEvent();
    });
    randr.SelectInput(screen.root, randr.NotifyMask.All);
    return connection;
}

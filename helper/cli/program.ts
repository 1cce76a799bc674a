import { DEFAULT_PORT } from "@rezmote/protocol";
import { Command } from "commander";

import { openHelperControl } from "../control/openHelperControl";
import { version } from "../package.json";
import { runApply, runList, runListClients, runPair, runRevoke } from "./commands";
import {
    collectOrigin,
    DEFAULT_STATE_DIRECTORY,
    type HelperOptions,
    parseDirectory,
    parseHost,
    parsePort,
} from "./options";
import { runStart } from "./runStart";

const EXAMPLES = `
Examples:
  npm run helper
  npm run helper -- apply main 1920x1080@59.94
  npm run helper -- apply "Living room TV" 1080i50
  npm run helper -- revoke "Pixel 9"`;

export function createProgram(): Command {
    const program = new Command("npm run helper --")
        .usage("[command] [options]")
        .description("Lets the Rezmote app switch this computer's screen resolutions over the local network.")
        .option("--host <address>", "listen on one address (default: every interface)", parseHost)
        .option("--port <number>", "listen on this port; 0 picks a free one", parsePort, DEFAULT_PORT)
        .option("--no-advertise", "do not announce the helper over mDNS")
        .option("--no-pairing", "keep pairing closed even if no phone is paired")
        .option("--state-directory <path>", "where pairings are stored", parseDirectory, DEFAULT_STATE_DIRECTORY)
        .option("--allow-origin <origin>", "accept connections from this web origin (repeatable)", collectOrigin)
        .version(version)
        .configureHelp({ showGlobalOptions: true })
        .addHelpText("after", EXAMPLES);

    const getOptions = () => program.opts<HelperOptions>();
    const openControl = () => openHelperControl(getOptions().stateDirectory);

    program
        .command("start", { isDefault: true })
        .description("serve paired phones (the default)")
        // As the default command it also receives mistyped command names.
        .allowExcessArguments()
        .action((_options, { args: [unknownWord] }: Command) => {
            if (unknownWord) throw new Error(`Unknown command "${unknownWord}". See: npm run helper -- --help`);
            return runStart(getOptions());
        });
    program
        .command("pair")
        .description("open pairing on the running helper and print the code")
        .action(async () => runPair(await openControl()));
    program
        .command("list")
        .description("print the screens and their modes")
        .option("--json", "print the protocol's screens message")
        .action(async ({ json = false }) => runList(await openControl(), json));
    program
        .command("apply")
        .description("switch a screen to a mode")
        .argument("<screen>", 'its number, id or name, or "main"')
        .argument("<mode...>", "its id, or a form such as 1920x1080, 1920x1080@59.94 or 1080i50")
        .action(async (screen: string, words: string[]) => runApply(await openControl(), screen, words.join(" ")));
    program
        .command("list-clients")
        .description("print the paired phones")
        .action(async () => runListClients(await openControl()));
    program
        .command("revoke")
        .description("remove a paired phone and disconnect it")
        .argument("<client...>", "its name, its id or the start of its id")
        .action(async (words: string[]) => runRevoke(await openControl(), words.join(" ")));
    return program;
}

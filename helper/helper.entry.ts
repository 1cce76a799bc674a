import { createProgram } from "./cli/program";
import { printError } from "./cli/terminal";
import { getErrorMessage } from "./errors";

createProgram()
    .parseAsync()
    .catch((error) => {
        printError(getErrorMessage(error));
        process.exitCode = 1;
    });

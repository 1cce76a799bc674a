// Prints the main screen's width at the next login. Uses raw DEVMODEW offsets, to share nothing with the backend.
const { Buffer } = require("node:buffer");

const ENUM_REGISTRY_SETTINGS = -2;
const SIZE_OFFSET = 68;
const WIDTH_OFFSET = 172;

const user32 = require("koffi").load("user32.dll");
const devMode = Buffer.alloc(220);
devMode.writeUInt16LE(devMode.length, SIZE_OFFSET);
user32.func("int __stdcall EnumDisplaySettingsW(str16, int, void *)")(null, ENUM_REGISTRY_SETTINGS, devMode);
console.log(`Saved width: ${devMode.readUInt32LE(WIDTH_OFFSET)}`);

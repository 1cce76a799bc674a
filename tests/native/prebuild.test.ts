import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig, IOSConfig } from "expo/config-plugins";
import plist from "plist";

import { EXPO_CLI_PATH, REPOSITORY_ROOT, runNode } from "@/dev/expoCli";
import { loadWidget, WIDGET_SCRIPT_DIRECTORY } from "@/dev/quickPanel/widgetRuntime";
import { buildQuickPanelProps } from "@/domain/quickPanel";

import { listTexts } from "./widgetTree";

const APP_GROUP = "group.app.rezmote";

const projectDirectory = mkdtempSync(path.join(tmpdir(), "rezmote-prebuild-"));
const readProjectFile = (relativePath) => readFileSync(path.join(projectDirectory, relativePath), "utf8");
const readPlist = (relativePath) => plist.parse(readProjectFile(relativePath));

beforeAll(async () => {
    for (const name of ["app.json", "package.json", "assets"]) {
        cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), path.join(projectDirectory, "node_modules"), "junction");
    await runNode([EXPO_CLI_PATH, "prebuild", "--no-install"], projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("iOS", () => {
    const readInfoPlist = () => readPlist("ios/Rezmote/Info.plist");

    test("has a widget extension target", () => {
        const targets = IOSConfig.Target.getNativeTargets(IOSConfig.XcodeUtils.getPbxproj(projectDirectory));
        expect(targets.map(([, { productType }]) => productType)).toContain('"com.apple.product-type.app-extension"');
    });

    test("offers the medium and large widget", () => {
        expect(readProjectFile("ios/ExpoWidgetsTarget/QuickPanel.swift")).toContain("[.systemMedium, .systemLarge]");
    });

    test.each(["Rezmote", "ExpoWidgetsTarget"])("%s has the app group as its only entitlement", (target) => {
        expect(readPlist(`ios/${target}/${target}.entitlements`)).toEqual({
            "com.apple.security.application-groups": [APP_GROUP],
        });
    });

    test("registers the URL scheme", () => {
        expect(readInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain("rezmote");
    });

    test("declares the Bonjour service", () => {
        expect(readInfoPlist().NSBonjourServices).toContain("_rezmote._tcp");
    });

    test("explains the local network permission and asks for no other", () => {
        const descriptions = Object.entries(readInfoPlist()).filter(([key]) => key.endsWith("UsageDescription"));
        expect(descriptions).toEqual([["NSLocalNetworkUsageDescription", expect.stringMatching(/^Rezmote finds/)]]);
    });
});

describe("Android", () => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
    const getName = (element) => element.$["android:name"];
    let manifest;

    beforeAll(async () => {
        // Release builds use this manifest; the debug one adds to it.
        manifest = await readAndroidManifestAsync(
            path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
        );
    });

    /** Gradle merges the manifests of autolinked libraries into the app's. */
    async function readLibraryPermissions() {
        const runAutolinking = async (command) =>
            JSON.parse(await runNode([require.resolve("expo/bin/autolinking"), command, "-p", "android", "--json"]));
        const { modules } = await runAutolinking("resolve");
        const { dependencies } = await runAutolinking("react-native-config");
        const manifestPaths = [
            ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
            ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
        ].map((sourceDirectory) => path.join(sourceDirectory, "src/main/AndroidManifest.xml"));
        const manifests = await Promise.all(manifestPaths.filter(existsSync).map(readAndroidManifestAsync));
        return manifests.flatMap((library) => library.manifest["uses-permission"] ?? []);
    }

    test("registers the widget provider", () => {
        const provider = getMainApplicationOrThrow(manifest).receiver.find(
            (receiver) => getName(receiver) === ".QuickPanelProvider",
        );
        expect(provider["intent-filter"][0].action.map(getName)).toContain("android.appwidget.action.APPWIDGET_UPDATE");
    });

    test("registers the URL scheme", () => {
        const intentData = getMainActivityOrThrow(manifest)["intent-filter"].flatMap(({ data }) => data ?? []);
        expect(intentData.map(({ $ }) => $["android:scheme"])).toContain("rezmote");
    });

    test("allows cleartext WebSockets in release builds", () => {
        expect(getMainApplicationOrThrow(manifest).$["android:usesCleartextTraffic"]).toBe("true");
    });

    test("disables backups", () => {
        expect(getMainApplicationOrThrow(manifest).$["android:allowBackup"]).toBe("false");
    });

    test("requests only the permissions for the network, discovery and haptics", async () => {
        const permissions = [...manifest.manifest["uses-permission"], ...(await readLibraryPermissions())];
        const removedNames = permissions.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
        const requestedNames = permissions.map(getName).filter((name) => !removedNames.includes(name));
        expect([...new Set(requestedNames)].sort()).toEqual([
            "android.permission.ACCESS_LOCAL_NETWORK",
            "android.permission.ACCESS_NETWORK_STATE",
            "android.permission.ACCESS_WIFI_STATE",
            "android.permission.CHANGE_WIFI_MULTICAST_STATE",
            "android.permission.INTERNET",
            "android.permission.VIBRATE",
        ]);
    });
});

test.each([
    ["ios", "ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json"],
    ["android", "android/app/src/main/expo-widgets-layout-registry.config.json"],
])("the %s build embeds a widget that renders before the app's first start", async (platform, configPath) => {
    const registryPath = path.join(projectDirectory, `${platform}-registry.json`);
    const scriptPath = path.join(WIDGET_SCRIPT_DIRECTORY, "build-layout-registry.mjs");
    await runNode([scriptPath, REPOSITORY_ROOT, platform, registryPath, path.join(projectDirectory, configPath)]);
    const { layout, initialProps } = JSON.parse(readFileSync(registryPath, "utf8")).widgets.QuickPanel;

    const renderWidget = await loadWidget(platform, layout);

    expect(initialProps).toEqual(buildQuickPanelProps(null));
    expect(listTexts(renderWidget(initialProps, {}))).toContain("No computer paired");
});

import { existsSync, readFileSync } from "node:fs";

import { XMLParser } from "fast-xml-parser";

import { packages } from "../../../package-lock.json";
import { DARK_COLORS } from "../../../src/theme/colors";
import { listProjectFiles, readProjectFiles } from "./projectFiles";

/** The text in the app's sources that needs each permission. */
const USAGE_BY_PERMISSION = {
  ACCESS_NETWORK_STATE: "NetInfo.addEventListener",
  FOREGROUND_SERVICE: "startForegroundService",
  FOREGROUND_SERVICE_MEDIA_PLAYBACK: "FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK",
  INTERNET: "downloadFile",
  POST_NOTIFICATIONS: "notifee.requestPermission",
  RECEIVE_BOOT_COMPLETED: "notifee.createTriggerNotification",
  VIBRATE: "impactAsync",
  WAKE_LOCK: "newWakeLock",
};

const xmlParser = new XMLParser({
  attributeNamePrefix: "",
  ignoreAttributes: false,
  removeNSPrefix: true,
  isArray: (name) => ["activity", "service", "uses-permission"].includes(name),
});

function getManifestPath(moduleDirectory: string) {
  return `${moduleDirectory}/src/main/AndroidManifest.xml`;
}

function readManifest(moduleDirectory: string) {
  return xmlParser.parse(readFileSync(getManifestPath(moduleDirectory)))
    .manifest;
}

function listPermissions(moduleDirectory: string, mergeRule?: "remove") {
  return (readManifest(moduleDirectory)["uses-permission"] ?? [])
    .filter(({ node }) => node === mergeRule)
    .map(({ name }) => name.replace("android.permission.", ""));
}

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, ...groups]) => groups.join("/"));
}

describe.each(["android/app", "android/wear"])("%s", (directory) => {
  const { application } = readManifest(directory);
  const kotlinText = readProjectFiles(`${directory}/*.kt`);

  test("declares exactly its application, activity and service classes", () => {
    const declaredNames = [
      application,
      ...application.activity,
      ...application.service,
    ].map(({ name }) => name.split(".").at(-1));

    expect(declaredNames.sort()).toEqual(
      listMatches(
        kotlinText,
        /class (\w+) :\s+\w*(?:Application|Activity|Service)\(\)/g,
      ).sort(),
    );
  });

  test("declares the type and the permission of its foreground service", () => {
    const [usedType] = listMatches(
      kotlinText,
      /FOREGROUND_SERVICE_TYPE_(\w+)/g,
    );
    const declaredTypes = application.service.map(({ foregroundServiceType }) =>
      foregroundServiceType?.toUpperCase(),
    );

    expect(declaredTypes).toContain(usedType.replaceAll("_", ""));
    expect(listPermissions(directory)).toContain(
      `FOREGROUND_SERVICE_${usedType}`,
    );
  });

  test("has every resource that it refers to", () => {
    const pathspecs = [`${directory}/*.xml`, "android/shared/*.xml"];
    const xmlText = readProjectFiles(...pathspecs);
    const definedResources = [
      ...listMatches(
        xmlText,
        /<(?:string-)?(array|color|string|style)\s+name="(\w+)"/g,
      ),
      ...listMatches(
        listProjectFiles(...pathspecs).join(),
        /res\/([a-z]+)[\w-]*\/(\w+)/g,
      ),
    ];
    const usedResources = [
      ...listMatches(kotlinText, /(?<![\w.])R\.(\w+)\.(\w+)/g),
      // AppCompat defines the resources that start with abc_.
      ...listMatches(xmlText, /@(\w+)\/(?!abc_)(\w+)/g),
    ];

    expect(
      usedResources.filter((name) => !definedResources.includes(name)),
    ).toEqual([]);
  });

  test("is excluded from backups", () => {
    expect(application.allowBackup).toBe("false");
  });
});

describe("the phone app", () => {
  test("requests exactly the permissions that its code uses", () => {
    const sourceText = readProjectFiles(
      "android/app/*.kt",
      "src/core/platform/native",
    );
    const usedPermissions = Object.entries(USAGE_BY_PERMISSION)
      .filter(([, usage]) => sourceText.includes(usage))
      .map(([permission]) => permission);

    expect(listPermissions("android/app")).toEqual(usedPermissions);
  });

  test("requests or removes every permission that an npm package declares", () => {
    const packagePermissions = Object.keys(packages)
      .map((packageDirectory) => `./${packageDirectory}/android`)
      .filter((directory) => existsSync(getManifestPath(directory)))
      .flatMap((directory) => listPermissions(directory));

    expect([
      ...listPermissions("android/app"),
      ...listPermissions("android/app", "remove"),
    ]).toEqual(expect.arrayContaining(packagePermissions));
  });

  test("launches on the dark theme's background", () => {
    expect(readProjectFiles("android/app/*/colors.xml")).toContain(
      `"window_background">${DARK_COLORS.background}<`,
    );
  });
});

test("the Kotlin compiler plugins have React Native's Kotlin version", () => {
  const pluginVersions = listMatches(
    readProjectFiles("android/build.gradle"),
    /jetbrains\.kotlin:[\w-]+:([\d.]+)/g,
  );
  const versionCatalog = readFileSync(
    "node_modules/react-native/gradle/libs.versions.toml",
    "utf8",
  );

  expect([...new Set(pluginVersions)]).toEqual(
    listMatches(versionCatalog, /^kotlin = "(.+)"/gm),
  );
});

test("no signing key is in the repository", () => {
  expect(listProjectFiles("*.keystore", "*.jks", "*.p12")).toEqual([]);
});

import { DARK_COLORS } from "../../../src/theme/colors";
import { readProjectFiles } from "./projectFiles";

function findValue(pathspec: string, pattern: RegExp) {
  const match = pattern.exec(readProjectFiles(pathspec));
  if (!match) {
    throw new Error(`No file in ${pathspec} matches ${pattern}`);
  }
  return match[1];
}

function findConstant(moduleName: string, name: string) {
  return findValue(`android/${moduleName}/*.kt`, RegExp(`${name} = "(.+)"`));
}

describe("the Android phone app and the Wear OS app", () => {
  test("have the same application ID", () => {
    const pattern = /applicationId = "(.+)"/;

    expect(findValue("android/wear/build.gradle", pattern)).toBe(
      findValue("android/app/build.gradle", pattern),
    );
  });

  test.each([
    ["app", "WATCH_CAPABILITY", "wear"],
    ["wear", "PHONE_CAPABILITY", "app"],
  ])("%s looks for the %s that %s declares", (client, constant, provider) => {
    expect(findConstant(client, constant)).toBe(
      findValue(`android/${provider}/*/wear.xml`, /<item>(.+)</),
    );
  });

  test("agree on the message path", () => {
    expect(findConstant("wear", "MESSAGE_PATH")).toBe(
      findValue("android/app/*/AndroidManifest.xml", /"wear".+path="(.+?)"/),
    );
  });

  test("agree on the launch URI", () => {
    const [scheme, host] = findConstant("app", "LAUNCH_URI").split("://");

    expect(readProjectFiles("android/wear/*/AndroidManifest.xml")).toContain(
      `android:scheme="${scheme}" android:host="${host}"`,
    );
  });
});

test("the Wear OS app declares each permission that it requests", () => {
  const requestedNames = readProjectFiles("android/wear/*.kt").match(
    /(?<=Manifest\.permission\.|HealthPermissions\.)\w+/g,
  );
  const declaredNames = readProjectFiles(
    "android/wear/*/AndroidManifest.xml",
  ).match(/(?<=android\.permission\.(health\.)?)[A-Z_]+/g);

  expect(requestedNames).toContain("READ_HEART_RATE");
  expect(declaredNames).toEqual(expect.arrayContaining(requestedNames));
});

describe("the watchOS app", () => {
  const plistPath = "ios/DozemarkWatch/Info.plist";

  test("runs its workout session in the background", () => {
    expect(
      findValue(
        plistPath,
        /WKBackgroundModes<\/key>\s*<array>\s*<string>(.+)</,
      ),
    ).toBe("workout-processing");
  });

  test("names the phone app as its companion", () => {
    const companionId = findValue(
      plistPath,
      /WKCompanionAppBundleIdentifier<\/key>\s*<string>(.+)</,
    );
    const bundleIds = readProjectFiles("ios/*.pbxproj").match(
      /(?<=PRODUCT_BUNDLE_IDENTIFIER = "?)[\w.]+/g,
    );

    expect(new Set(bundleIds)).toEqual(
      new Set([companionId, `${companionId}.watchkitapp`]),
    );
  });
});

test.each(["ios/*/Palette.swift", "android/wear/*/WearApp.kt"])(
  "%s has the dark theme's accent colors",
  (pathspec) => {
    const findColor = (name: string) =>
      `#${findValue(pathspec, RegExp(` ${name} = .+(\\w{6})\\)`))}`;

    expect(DARK_COLORS).toMatchObject({
      primary: findColor("primary"),
      tertiary: findColor("tertiary"),
    });
  },
);

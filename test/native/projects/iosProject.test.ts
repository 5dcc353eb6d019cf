import { readFileSync } from "node:fs";
import { relative } from "node:path";

import { XcodeProject } from "@bacons/xcode";
import { parse } from "plist";
import { PNG } from "pngjs";

import { codegenConfig } from "../../../package.json";
import { DARK_COLORS } from "../../../src/theme/colors";
import { listProjectFiles, readProjectFiles } from "./projectFiles";

const { targets } = XcodeProject.open("ios/Dozemark.xcodeproj/project.pbxproj")
  .rootObject.props;

const USAGE_KEYS_BY_FRAMEWORK = {
  CoreMotion: ["NSMotionUsageDescription"],
  HealthKit: [
    "NSHealthShareUsageDescription",
    "NSHealthUpdateUsageDescription",
  ],
};

function findTarget(name: string) {
  return targets.find(({ props }) => props.name === name)!.props;
}

function findPhaseFiles(targetName: string, phaseType: string) {
  const phase = findTarget(targetName).buildPhases.find(
    ({ props }) => props.isa === phaseType,
  )!;
  return phase.props.files.map(({ props }) => props.fileRef);
}

function listPhasePaths(targetName: string, phaseType: string) {
  return findPhaseFiles(targetName, phaseType)
    .map((file) => relative(".", file.getRealPath()))
    .sort();
}

function listBuildSettings(targetName: string) {
  const { buildConfigurations } =
    findTarget(targetName).buildConfigurationList.props;
  return buildConfigurations.map(({ props }) => props.buildSettings);
}

function readPlist(path: string) {
  return parse(readFileSync(`ios/${path}`, "utf8"));
}

describe.each(["Dozemark", "DozemarkWatch"])("the %s target", (name) => {
  const sourceText = readProjectFiles(`ios/${name}/*.swift`);

  test("compiles only files of its own directory", () => {
    const paths = listPhasePaths(name, "PBXSourcesBuildPhase");

    expect(paths.filter((path) => !path.startsWith(`ios/${name}/`))).toEqual(
      [],
    );
  });

  test("includes the app icon", () => {
    expect(listPhasePaths(name, "PBXResourcesBuildPhase")).toContain(
      "ios/Shared/AppIcon.xcassets",
    );
  });

  test("has a usage string for each protected framework that it imports", () => {
    const expectedKeys = Object.entries(USAGE_KEYS_BY_FRAMEWORK)
      .filter(([framework]) => sourceText.includes(`import ${framework}`))
      .flatMap(([, keys]) => keys);

    for (const { INFOPLIST_FILE } of listBuildSettings(name)) {
      expect(Object.keys(readPlist(INFOPLIST_FILE))).toEqual(
        expect.arrayContaining(expectedKeys),
      );
    }
  });

  test("has the key without which `pod install` rewrites its Info.plist", () => {
    expect(readPlist(`${name}/Info.plist`).RCTNewArchEnabled).toBe(true);
  });

  test("has the HealthKit entitlement and no other", () => {
    for (const { CODE_SIGN_ENTITLEMENTS } of listBuildSettings(name)) {
      expect(readPlist(CODE_SIGN_ENTITLEMENTS)).toEqual({
        "com.apple.developer.healthkit": true,
      });
    }
  });
});

test("every source file outside the Swift package's tests belongs to one target", () => {
  const compiledPaths = targets.flatMap(({ props }) =>
    listPhasePaths(props.name, "PBXSourcesBuildPhase"),
  );

  expect(compiledPaths.sort()).toEqual(
    listProjectFiles(
      "ios/*.swift",
      "ios/*.m",
      "ios/*.mm",
      ":!ios/DozemarkWatch/Package.swift",
      ":!ios/DozemarkWatch/Tests",
    ).sort(),
  );
});

describe("the phone app", () => {
  const infoPlist = readPlist("Dozemark/Info.plist");

  test("embeds the watch app", () => {
    expect(
      findPhaseFiles("Dozemark", "PBXCopyFilesBuildPhase").map(
        ({ props }) => props.path,
      ),
    ).toEqual(["DozemarkWatch.app"]);
  });

  test("plays audio in the background", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  test.each(["NSMicrophoneUsageDescription", "NSPhotoLibraryUsageDescription"])(
    "has %s for an API that a library links",
    (key) => {
      expect(infoPlist).toHaveProperty(key);
    },
  );

  test("names a scene delegate that Expo defines", () => {
    const [{ UISceneDelegateClassName }] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;

    expect(
      readFileSync(
        "node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift",
        "utf8",
      ),
    ).toContain(`@objc(${UISceneDelegateClassName})`);
  });

  test.each(Object.values(codegenConfig.ios.modulesProvider))(
    "implements the module provider %s",
    (className) => {
      expect(readProjectFiles("ios/Dozemark/*.mm")).toContain(
        `@implementation ${className}`,
      );
    },
  );

  test("imports each of its headers into Swift", () => {
    const bridgingHeaderPath = "ios/Dozemark/Dozemark-Bridging-Header.h";
    const bridgingHeader = readFileSync(bridgingHeaderPath, "utf8");

    for (const path of listProjectFiles("ios/Dozemark/*/*.h")) {
      expect(bridgingHeader).toContain(
        `#import "${relative("ios/Dozemark", path)}"`,
      );
    }
  });

  test("exports each Swift class under the name that Objective-C++ declares", () => {
    const declaredNames = readProjectFiles("ios/Dozemark/*.mm").match(
      /(?<=@interface )\w+(?= : NSObject)/g,
    );
    const exportedNames = readProjectFiles("ios/Dozemark/*.swift").match(
      /(?<=^@objc\()\w+/gm,
    );

    expect(declaredNames).toContain("AudioSessionController");
    expect(exportedNames).toEqual(declaredNames);
  });

  test("launches on the dark theme's background", () => {
    const { colors } = JSON.parse(
      readProjectFiles(
        `ios/*/${infoPlist.UILaunchScreen.UIColorName}.colorset/*`,
      ),
    );
    const { red, green, blue } = colors[0].color.components;

    expect(`#${red}${green}${blue}`.replaceAll("0x", "")).toBe(
      DARK_COLORS.background,
    );
  });

  test("includes the privacy manifest", () => {
    expect(listPhasePaths("Dozemark", "PBXResourcesBuildPhase")).toContain(
      "ios/Dozemark/PrivacyInfo.xcprivacy",
    );
  });

  test("gives its reason for reading the free disk space", () => {
    expect(
      readPlist("Dozemark/PrivacyInfo.xcprivacy").NSPrivacyAccessedAPITypes,
    ).toContainEqual({
      NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryDiskSpace",
      NSPrivacyAccessedAPITypeReasons: ["E174.1"],
    });
  });
});

test("the icon is 1024 px and opaque, as the App Store requires", () => {
  const { width, height, alpha } = PNG.sync.read(
    readFileSync("ios/Shared/AppIcon.xcassets/AppIcon.appiconset/AppIcon.png"),
  );

  expect([width, height, alpha]).toEqual([1024, 1024, false]);
});

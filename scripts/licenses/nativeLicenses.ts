import { readFileSync } from "node:fs";
import path from "node:path";

import type { PackageLicense } from "./packageLicenses";
import { formatStandardLicense } from "./standardLicenses";

/** Name, SPDX identifier, copyright holder and URL. */
const NATIVE_LIBRARIES = [
  [
    "FFmpeg",
    "LGPL-3.0-or-later",
    "the FFmpeg developers",
    "https://github.com/FFmpeg/FFmpeg/tree/n8.0.1",
  ],
  [
    "AndroidX",
    "Apache-2.0",
    "The Android Open Source Project",
    "https://github.com/androidx/androidx",
  ],
  [
    "concurrentqueue",
    "BSD-2-Clause",
    "Cameron Desrochers",
    "https://github.com/cameron314/concurrentqueue",
  ],
  [
    "Hermes",
    "MIT",
    "Meta Platforms, Inc. and affiliates",
    "https://github.com/facebook/hermes",
  ],
  [
    "Kotlin and kotlinx",
    "Apache-2.0",
    "JetBrains s.r.o. and contributors",
    "https://github.com/JetBrains/kotlin",
  ],
  [
    "Material Design Icons",
    "Apache-2.0",
    "Pictogrammers",
    "https://pictogrammers.com",
  ],
  ["miniaudio", "MIT-0", "David Reid", "https://miniaud.io"],
  [
    "Oboe",
    "Apache-2.0",
    "The Android Open Source Project",
    "https://github.com/google/oboe",
  ],
  [
    "Ogg, Opus and Vorbis",
    "BSD-3-Clause",
    "Xiph.Org Foundation and contributors",
    "https://xiph.org",
  ],
  [
    "OpenSSL",
    "Apache-2.0",
    "The OpenSSL Project Authors",
    "https://www.openssl.org",
  ],
  [
    "r8brain",
    "MIT",
    "Aleksey Vaneev",
    "https://github.com/avaneev/r8brain-free-src",
  ],
];

const PFFFT_HEADER_PATH =
  "node_modules/react-native-audio-api/common/cpp/audioapi/libs/pffft/pffft.h";

/** Its license has no SPDX identifier, so the text is the first comment of its header. */
function readPffftLicense(projectDirectory: string): PackageLicense {
  const header = readFileSync(
    path.join(projectDirectory, PFFFT_HEADER_PATH),
    "utf8",
  );
  return {
    name: "PFFFT",
    license: "FFTPACK",
    url: "https://bitbucket.org/jpommier/pffft",
    text: header.slice("/*".length, header.indexOf("*/")),
  };
}

/** Lists the libraries and assets that are compiled into the app without being npm packages. */
export function listNativeLicenses(projectDirectory: string): PackageLicense[] {
  return [
    ...NATIVE_LIBRARIES.map(([name, license, copyrightHolder, url]) => ({
      name,
      license,
      url,
      text: formatStandardLicense(license, copyrightHolder),
    })),
    readPffftLicense(projectDirectory),
  ];
}

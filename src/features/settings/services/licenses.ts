import { i18n } from "../../../core/i18n";
import licenseIndex from "../generated/licenses.json";

export interface LicenseEntry {
  name: string;
  /** An SPDX expression, or the license's name where it has none. */
  license: string;
  /** Where the source and the full license are published. */
  url: string;
  paragraphs: string[];
}

/** Libraries and assets that are compiled into the app without being npm packages. */
const NATIVE_LIBRARIES = [
  ["AndroidX", "Apache-2.0", "https://github.com/androidx/androidx"],
  [
    "concurrentqueue",
    "BSD-2-Clause",
    "https://github.com/cameron314/concurrentqueue",
  ],
  ["Hermes", "MIT", "https://github.com/facebook/hermes"],
  ["Kotlin and kotlinx", "Apache-2.0", "https://github.com/JetBrains/kotlin"],
  ["Material Design Icons", "Apache-2.0", "https://pictogrammers.com"],
  ["miniaudio", "MIT-0", "https://miniaud.io"],
  ["Oboe", "Apache-2.0", "https://github.com/google/oboe"],
  ["Ogg, Opus and Vorbis", "BSD-3-Clause", "https://xiph.org"],
  ["OpenSSL", "Apache-2.0", "https://www.openssl.org"],
  ["PFFFT", "FFTPACK", "https://bitbucket.org/jpommier/pffft"],
];

const FONT_NAMES_BY_PACKAGE: Partial<Record<string, string>> = {
  "@expo-google-fonts/figtree": "Figtree",
  "@expo-google-fonts/literata": "Literata",
};

/** FFmpeg first, because its license asks for a prominent notice; then the fonts, then the rest. */
export function listLicenses(): LicenseEntry[] {
  const ffmpeg = {
    name: "FFmpeg",
    license: "LGPL-3.0-or-later",
    url: "https://github.com/FFmpeg/FFmpeg/tree/n8.0.1",
    paragraphs: i18n.t("settings:licenses.ffmpegNotice", {
      returnObjects: true,
    }),
  };
  const nativeLibraries = NATIVE_LIBRARIES.map(([name, license, url]) => ({
    name,
    license,
    url,
    paragraphs: [],
  }));
  const fonts: LicenseEntry[] = [];
  const packages: LicenseEntry[] = [];

  for (const { name, license, paragraphIndexes } of licenseIndex.packages) {
    const fontName = FONT_NAMES_BY_PACKAGE[name];
    (fontName ? fonts : packages).push({
      name: fontName ?? name,
      license,
      url: `https://www.npmjs.com/package/${name}`,
      paragraphs: paragraphIndexes.map(
        (index) => licenseIndex.paragraphs[index],
      ),
    });
  }
  return [ffmpeg, ...fonts, ...nativeLibraries, ...packages];
}

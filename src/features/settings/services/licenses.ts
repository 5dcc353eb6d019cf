import { i18n } from "../../../core/i18n";
import licenseIndex from "../generated/licenses.json";

export interface LicenseEntry {
  name: string;
  /** An SPDX expression, or the license's name where it has none. */
  license: string;
  /** Where the source is published. */
  url: string;
  paragraphs: string[];
}

/** Listed first, under these names. FFmpeg's license asks for a prominent notice. */
const LEADING_NAMES_BY_PACKAGE: Partial<Record<string, string>> = {
  FFmpeg: "FFmpeg",
  "@expo-google-fonts/figtree": "Figtree",
  "@expo-google-fonts/literata": "Literata",
};

export function listLicenses(): LicenseEntry[] {
  const ffmpegNotice = i18n.t("settings:licenses.ffmpegNotice", {
    returnObjects: true,
  });
  const leadingEntries: LicenseEntry[] = [];
  const otherEntries: LicenseEntry[] = [];

  for (const {
    name,
    license,
    url,
    paragraphIndexes,
  } of licenseIndex.packages) {
    const leadingName = LEADING_NAMES_BY_PACKAGE[name];
    const paragraphs = paragraphIndexes.map(
      (index) => licenseIndex.paragraphs[index],
    );
    (leadingName ? leadingEntries : otherEntries).push({
      name: leadingName ?? name,
      license,
      url,
      paragraphs:
        name === "FFmpeg" ? [...ffmpegNotice, ...paragraphs] : paragraphs,
    });
  }
  return [...leadingEntries, ...otherEntries];
}
